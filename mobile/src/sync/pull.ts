import type { DataChanged, SyncSet } from '@vanround/domain';

import { fetchPage } from '@/api/calls';
import { downloadAccount, type Access } from '@/auth/auth';
import { saveSyncTimes } from '@/data/account/writes';
import type { DataSet, PulledPage } from '@/data/pulling/dataSet';
import { isSameCursor, readCursor } from '@/data/pulling/reads';
import { savePage } from '@/data/pulling/savePage';
import { messageOf } from '@/utils/messageOf';

import { ALL_GROUPS, type SetGroup } from './setGroups';
import type { StatusBoard } from './status';

/** A data set, or the account. */
export type Pullable = DataChanged['set'];

/** Pulls what is wanted. A failure is reported on the board, at the sets that it kept back. */
export async function pull(access: Access, board: StatusBoard, wanted: Set<Pullable>) {
  let groups = ALL_GROUPS.filter((group) => group.sets.some((set) => wanted.has(set.name)));
  try {
    if (wanted.has('account')) {
      const { moved } = await pullAccount(access);
      if (moved) groups = ALL_GROUPS;
    }
    await Promise.all(groups.map((group) => pullGroup(access, board, group)));
    await noteTime(access, board, groups);
  } catch (error) {
    for (const { name } of groups)
      board.updateSet(name, { state: 'failed', error: messageOf(error) });
  }
}

async function noteTime({ store }: Access, board: StatusBoard, pulled: SetGroup[]) {
  const { sets, sentItems } = board.status.get();
  const behind = [...sets, sentItems].filter((set) => set.state !== 'done');
  const isStock = ({ name }: { name: SyncSet }) => name === 'stock';
  const now = store.clock.now().toISOString();

  const lastSyncAt = pulled.length > 0 && behind.length === 0 ? now : undefined;
  const stockRefreshedAt = pulled.some(isStock) && !behind.some(isStock) ? now : undefined;
  if (lastSyncAt || stockRefreshedAt) await saveSyncTimes(store, { lastSyncAt, stockRefreshedAt });
  if (lastSyncAt) board.update({ lastSyncAt });
}

async function pullAccount(access: Access) {
  const { account, moved } = await downloadAccount(access);
  // Every screen redraws when the account is set.
  if (JSON.stringify(account) !== JSON.stringify(access.account.get())) access.account.set(account);
  return { moved };
}

async function pullGroup(access: Access, board: StatusBoard, { name, sets }: SetGroup) {
  let received = 0;

  function reportPage(page: PulledPage) {
    const total = received + page.total;
    received += page.items.length + page.deleted.length;
    board.updateSet(name, { received, total });
  }

  board.updateSet(name, { state: 'pulling', received, total: 0, error: null });
  try {
    for (const set of sets) await pullSet(access, set, reportPage);
    board.updateSet(name, { state: 'done' });
  } catch (error) {
    board.updateSet(name, { state: 'failed', error: messageOf(error) });
  }
}

async function pullSet({ api, store }: Access, set: DataSet, onSaved: (page: PulledPage) => void) {
  let cursor = await readCursor(store.db, set.name);
  let page = await fetchPage(api, set, cursor);
  if (isSameCursor(page.next, cursor)) return;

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
}
