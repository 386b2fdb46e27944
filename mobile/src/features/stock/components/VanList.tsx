import { FilterChips } from '@/components/FilterChips';
import { RowList } from '@/components/RowList';
import { SearchField } from '@/components/SearchField';
import type { ListSection } from '@/components/SectionedList';
import type { Shelf } from '@/data/stock/shelves';
import type { VanItem } from '@/data/stock/vanItems';
import { WhenRead } from '@/widgets/WhenRead';

import { shelfLooks } from '../shelfLooks';
import type { VanSearchState } from '../useVanSearch';
import { NothingInVan } from './NothingInVan';
import { StockDrafts } from './StockDrafts';
import { VanItemRow } from './VanItemRow';

const SHELVES: Shelf[] = ['runOut', 'goods', 'packaging'];

interface Props {
  search: VanSearchState;
  onPress: (item: VanItem) => void;
  onRefresh: () => Promise<void>;
}

export function VanList({ search, onPress, onRefresh }: Props) {
  const { shelves = {}, counts } = search.read.data ?? {};
  const chips = SHELVES.filter((shelf) => counts?.[shelf] || shelf === search.shelf).map(
    (shelf) => ({
      value: shelf,
      label: shelfLooks[shelf].title,
      count: counts?.[shelf],
    }),
  );

  function sectionOf(shelf: Shelf): ListSection<VanItem> {
    const data = shelves[shelf] ?? [];
    const total = counts?.[shelf] ?? 0;
    const isCutShort = shelf === 'runOut' && search.shelf === null && data.length < total;
    const ending = isCutShort
      ? { detail: `See all ${total}`, onPress: () => search.setShelf(shelf) }
      : { detail: total };
    return { key: shelf, heading: { ...shelfLooks[shelf], ...ending }, data };
  }

  return (
    <RowList
      header={
        <>
          <SearchField
            label="Search the van"
            placeholder="Name, SKU or barcode"
            value={search.query}
            onChangeText={search.setQuery}
          />
          {chips.length > 0 && (
            <FilterChips
              options={[{ value: null, label: 'All' }, ...chips]}
              value={search.shelf}
              onChange={search.setShelf}
            />
          )}
          {search.query === '' && <StockDrafts />}
        </>
      }
      sections={SHELVES.map(sectionOf)}
      keyOf={(item) => item.productId}
      renderItem={(item) => <VanItemRow item={item} onPress={onPress} />}
      empty={
        <WhenRead read={search.read} subject="Stock">
          <NothingInVan search={search} onRefresh={onRefresh} />
        </WhenRead>
      }
      onEndReached={search.showMore}
      onRefresh={onRefresh}
    />
  );
}
