import { fetchPage } from '@/api/calls';
import type { Access } from '@/auth/auth';
import type { DataSet, PulledPage } from '@/data/pulling/dataSet';
import { readCursor } from '@/data/pulling/reads';
import { savePage } from '@/data/pulling/savePage';

/** Stores the set's changes page by page, and tells whether there were any. */
export async function pullSet(
  { api, store }: Access,
  set: DataSet,
  onSaved: (page: PulledPage) => void,
): Promise<boolean> {
  let cursor = await readCursor(store.db, set.name);
  let page = await fetchPage(api, set, cursor);

  const wasComplete = cursor?.afterId === '';
  if (wasComplete && page.total === 0) return false;

  while (page.hasMore) {
    // The next page travels while this one is written.
    const [next] = await Promise.all([
      fetchPage(api, set, page.next),
      savePage(store, set, cursor, page),
    ]);
    onSaved(page);
    cursor = page.next;
    page = next;
  }
  await savePage(store, set, cursor, page);
  onSaved(page);
  return true;
}
