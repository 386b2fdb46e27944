import type { DataChanged, SyncSet } from '@vanround/domain';

import { downloadAccount, type Access } from '@/auth/auth';
import type { PulledPage } from '@/data/pulling/dataSet';
import { finishPull } from '@/data/pulling/finishPull';
import { readSetsPulledTo } from '@/data/pulling/reads';
import { messageOf } from '@/utils/messageOf';

import { pullSet } from './pullSet';
import { ALL_GROUPS, type SetGroup } from './setGroups';
import type { StatusBoard, SyncStatus } from './status';

/** A data set, or the account. */
export type Pullable = DataChanged['set'];

/** Pulls what is wanted. A failure is reported on the board, at the sets that it kept back. */
export async function pull(access: Access, board: StatusBoard, wanted: Set<Pullable>) {
  const { store } = access;
  let groups = ALL_GROUPS.filter((group) => group.sets.some((set) => wanted.has(set.name)));
  try {
    const account = wanted.has('account') ? await pullAccount(access) : null;
    if (account?.moved) groups = ALL_GROUPS;

    const upToDate = account ? await readSetsPulledTo(store.db, account.changedAt) : [];
    const pulls = groups.map((group) => pullGroup(access, board, group, upToDate));
    const setsWithoutNews = (await Promise.all(pulls)).flat();

    const times = timesAfter(groups, board.status.get(), store.clock.now().toISOString());
    await finishPull(store, { ...times, changedAt: account?.changedAt, setsWithoutNews });
    if (times.lastSyncAt) board.update({ lastSyncAt: times.lastSyncAt });
  } catch (error) {
    for (const { name } of groups) {
      board.updateSet(name, { state: 'failed', error: messageOf(error) });
    }
  }
}

function timesAfter(pulled: SetGroup[], { sets, sentItems }: SyncStatus, now: string) {
  const behind = [...sets, sentItems].filter((set) => set.state !== 'done');
  const isStock = ({ name }: { name: SyncSet }) => name === 'stock';
  return {
    lastSyncAt: pulled.length > 0 && behind.length === 0 ? now : undefined,
    stockRefreshedAt: pulled.some(isStock) && !behind.some(isStock) ? now : undefined,
  };
}

async function pullAccount(access: Access) {
  const { account, ...news } = await downloadAccount(access);
  // Every screen redraws when the account is set.
  if (JSON.stringify(account) !== JSON.stringify(access.account.get())) access.account.set(account);
  return news;
}

/** Returns the sets that it asked about and that had no news. */
async function pullGroup(
  access: Access,
  board: StatusBoard,
  { name, sets }: SetGroup,
  upToDate: string[],
) {
  const withoutNews: SyncSet[] = [];
  let received = 0;

  function reportPage(page: PulledPage) {
    const total = received + page.total;
    received += page.items.length + page.deleted.length;
    board.updateSet(name, { received, total });
  }

  board.updateSet(name, { state: 'pulling', received, total: 0, error: null });
  try {
    for (const set of sets.filter((each) => !upToDate.includes(each.name))) {
      const hadNews = await pullSet(access, set, reportPage);
      if (!hadNews) withoutNews.push(set.name);
    }
    board.updateSet(name, { state: 'done' });
  } catch (error) {
    board.updateSet(name, { state: 'failed', error: messageOf(error) });
  }
  return withoutNews;
}
