import { useState } from 'react';

import { searchCustomers } from '@/data/customers/reads';
import { usePaging } from '@/hooks/usePaging';
import { useRead } from '@/hooks/useRead';

export type CustomerSearch = ReturnType<typeof useCustomerSearch>;

export function useCustomerSearch() {
  const [query, setQuery] = useState('');
  const [routeDay, setRouteDay] = useState<number | null>(null);
  const { limit, readPast } = usePaging(query, routeDay);
  const search = { query: query.trim(), routeDay, limit };
  // A result stays on show while the next is read, so it carries the search that it answers.
  const read = useRead(['customers', search], async (db) => ({
    ...search,
    ...(await searchCustomers(db, search)),
  }));

  const showMore = () => readPast(read.data?.matches.length);

  return { query, setQuery, routeDay, setRouteDay, showMore, read };
}
