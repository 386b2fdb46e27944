import type { SyncSet } from '@vanround/domain';

import { observable } from '@/utils/observable';

import { SENT_ITEMS, SET_GROUPS, type SetGroup } from './setGroups';

export interface SetProgress {
  name: SyncSet;
  label: string;
  state: 'waiting' | 'pulling' | 'done' | 'failed';
  /** Changes stored by the latest pull, out of `total`. */
  received: number;
  total: number;
  error: string | null;
}

export interface SyncStatus {
  /** A sync that pulls is under way. Sending alone doesn't count. */
  running: boolean;
  online: boolean;
  /** When a pull last left every set up to date. */
  lastSyncAt: string | null;
  /** While the outbox is held: when it is tried again. */
  retryAt: Date | null;
  sets: SetProgress[];
  sentItems: SetProgress;
}

function notStarted({ name, label }: SetGroup): SetProgress {
  return { name, label, state: 'waiting', received: 0, total: 0, error: null };
}

export type StatusBoard = ReturnType<typeof createStatusBoard>;

export function createStatusBoard(known: Pick<SyncStatus, 'online' | 'lastSyncAt'>) {
  const status = observable<SyncStatus>({
    ...known,
    running: false,
    retryAt: null,
    sets: SET_GROUPS.map(notStarted),
    sentItems: notStarted(SENT_ITEMS),
  });

  function update(change: Partial<SyncStatus>): void {
    status.set({ ...status.get(), ...change });
  }

  function updateSet(name: SyncSet, change: Partial<SetProgress>): void {
    const changed = (set: SetProgress) => (set.name === name ? { ...set, ...change } : set);
    const { sets, sentItems } = status.get();
    update({ sets: sets.map(changed), sentItems: changed(sentItems) });
  }

  return { status, update, updateSet };
}
