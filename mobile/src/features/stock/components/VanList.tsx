import { FilterChips } from '@/components/FilterChips';
import { RowList } from '@/components/RowList';
import { SearchField } from '@/components/SearchField';
import type { VanItem } from '@/data/stock/vanItems';
import { WhenRead } from '@/widgets/WhenRead';

import type { Shelf, VanSearchState } from '../useVanSearch';
import { NothingInVan } from './NothingInVan';
import { StockDrafts } from './StockDrafts';
import { VanItemRow } from './VanItemRow';

const SHELF_CHIPS: { value: Shelf; label: string }[] = [
  { value: 'goods', label: 'Goods' },
  { value: 'packaging', label: 'Packaging' },
  { value: 'runOut', label: 'Run out' },
];

interface Props {
  search: VanSearchState;
  onPress: (item: VanItem) => void;
  onRefresh: () => Promise<void>;
}

export function VanList({ search, onPress, onRefresh }: Props) {
  const counts = search.read.data?.counts;
  const chips = SHELF_CHIPS.map((chip) => ({ ...chip, count: counts?.[chip.value] }));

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
          <FilterChips options={chips} value={search.shelf} onChange={search.setShelf} />
          {search.query === '' && <StockDrafts />}
        </>
      }
      sections={[{ key: 'van', data: search.read.data?.items ?? [] }]}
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
