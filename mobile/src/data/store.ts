import { prepareDatabase, type Db } from '@/db/database';
import type { Clock, EngineDevices } from '@/devices/types';
import { observable } from '@/utils/observable';

/** One rep's local data, and what a use case needs to change it. */
export interface Store {
  /** For reading. Inside `write`, use the transaction's handle instead. */
  db: Db;
  /** Runs `work` as one transaction. */
  write<Result>(work: (tx: Db) => Promise<Result>): Promise<Result>;
  /** Returns a function that stops listening. */
  onCommit(listener: () => void): () => void;
  clock: Clock;
  newId(): string;
}

export async function openStore(
  { openDatabase, clock, newId }: Pick<EngineDevices, 'openDatabase' | 'clock' | 'newId'>,
  name: string,
): Promise<Store> {
  const { db, transaction } = await prepareDatabase(await openDatabase(name));
  const commits = observable(0);

  async function write<Result>(work: (tx: Db) => Promise<Result>): Promise<Result> {
    const result = await transaction(work);
    commits.set(commits.get() + 1);
    return result;
  }

  return { db, write, onCommit: commits.subscribe, clock, newId };
}
