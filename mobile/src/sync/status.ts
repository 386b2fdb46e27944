import type { SyncSet } from '@vanround/domain';

import { observable } from '@/utils/observable';

import { SET_GROUPS } from './setGroups';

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
  /** While the outbox is held: when it is tried again, and why it is held. */
  retryAt: Date | null;
  sendError: string | null;
  sets: SetProgress[];
}

export type StatusBoard = ReturnType<typeof createStatusBoard>;

export function createStatusBoard(known: Pick<SyncStatus, 'online' | 'lastSyncAt'>) {
  const status = observable<SyncStatus>({
    ...known,
    running: false,
    retryAt: null,
    sendError: null,
    sets: SET_GROUPS.map(({ name, label }) => ({
      name,
      label,
      state: 'waiting',
      received: 0,
      total: 0,
      error: null,
    })),
  });

  function update(change: Partial<SyncStatus>): void {
    status.set({ ...status.get(), ...change });
  }

  function updateSet(name: SyncSet, change: Partial<SetProgress>): void {
    update({
      sets: status.get().sets.map((set) => (set.name === name ? { ...set, ...change } : set)),
    });
  }

  return { status, update, updateSet };
}
