import { EmptyState } from '@/components/EmptyState';

import type { VanSearchState } from '../useVanSearch';

interface Props {
  search: VanSearchState;
  onRefresh: () => void;
}

export function NothingInVan({ search, onRefresh }: Props) {
  const { query, shelf } = search.read.data ?? {};

  function showEverything() {
    search.setQuery('');
    search.setShelf(null);
  }

  if (query) {
    return (
      <EmptyState
        icon="search-x"
        title="Nothing matches"
        message="Check the spelling, or try part of the name or SKU."
        action={{ label: 'Show everything', onPress: showEverything }}
      />
    );
  }

  if (shelf === 'runOut') {
    return (
      <EmptyState
        icon="circle-check"
        tone="good"
        title="Nothing has run out"
        message="What you sell out of is listed here, ready for your next requirement."
      />
    );
  }

  return (
    <EmptyState
      icon="truck"
      title={shelf === 'packaging' ? 'No packaging in the van' : 'No goods in the van'}
      message="Load it with a goods receipt, or synchronise if the office has done so."
      action={{ label: 'Synchronise now', icon: 'refresh-cw', onPress: onRefresh }}
    />
  );
}
