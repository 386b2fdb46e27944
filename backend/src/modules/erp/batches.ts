import type { DataChanged } from '@vanround/domain';
import type { z } from 'zod';

import type { Problem } from '../../refusals';
import type { Company, Write } from '../companies/company';
import type { SyncedTable } from '../sync/columns';
import { deleteRows, saveRows, type RowChange, type SavedIds } from '../sync/rows';

export type PushedItem = Record<string, unknown>;

export interface Batch<Item> {
  items: Item[];
  deleted: string[];
  includesThrough?: number;
}

export interface Stored extends SavedIds {
  deleted: number;
}

export interface Reference<Item> {
  field: string;
  /** For a field that holds more than a plain id: each id, and the way to it from the field. */
  idsIn?(item: Item): { id: string; path: PropertyKey[] }[];
  tables: SyncedTable[];
  noun: string;
}

/** A data set as the ERP pushes it. */
export interface PushedSet<Item extends PushedItem = PushedItem> {
  itemSchema: z.ZodType<Item> & { shape: z.ZodRawShape };
  /** Shown at /docs. */
  example: Item;
  /** Where an item that is already stored finds the required fields that it leaves out. */
  table?: SyncedTable;
  /** Fields of which exactly one is required. */
  oneOf?: string[];
  /** What tells two items apart, where that is not `id`. */
  keyFields?: [string, ...string[]];
  /** Fields that must name a row which the company has, or once had. */
  references?: Reference<Item>[];
  store(company: Company, batch: Batch<Item>): Promise<Stored>;
}

export function itemProblem(index: number, field: string, message: string): Problem {
  return { path: ['items', index, field], message };
}

/** Writes a batch to its table and, if that changed anything, tells phones to pull `set`. */
export async function storeBatch<Table extends SyncedTable>(
  write: Write,
  table: Table,
  batch: Batch<RowChange<Table>>,
  set: DataChanged['set'],
): Promise<Stored> {
  const { added, changed } = await saveRows(write, table, batch.items);
  const deleted = await deleteRows(write, table, batch.deleted);
  if (added.length + changed.length + deleted > 0) write.announce(set);
  return { added, changed, deleted };
}
