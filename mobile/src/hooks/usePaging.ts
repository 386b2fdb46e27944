import { useState } from 'react';

const PAGE_SIZE = 100;

/** How many rows a long list should read. It starts again from one page when a filter changes. */
export function usePaging(...filters: (string | number | null)[]) {
  const filterKey = JSON.stringify(filters);
  const [grown, setGrown] = useState({ filterKey, limit: PAGE_SIZE });
  const limit = grown.filterKey === filterKey ? grown.limit : PAGE_SIZE;

  function readPast(rowsShown = 0): void {
    if (rowsShown >= limit) setGrown({ filterKey, limit: limit + PAGE_SIZE });
  }

  return { limit, readPast };
}
