import { z } from 'zod';

import { readBytes } from './files';
import { unreadable } from './problems';
import type { Cell, Fields } from './types';

const heading = z.string().min(1);

const fixedValue = z
  .union([z.string(), z.number(), z.boolean()])
  .transform((value): Cell =>
    typeof value === 'number' ? { number: String(value) } : String(value),
  );

const importMapSchema = z.strictObject({
  description: z.string().optional(),
  /** By our field, their heading. The cells under several headings are joined. */
  columns: z.record(z.string(), z.union([heading, z.array(heading).min(1)])).default({}),
  /** By our field, its value when the file has no such column. */
  fixed: z.record(z.string(), fixedValue).default({}),
  /** By our field, what their words stand for. */
  values: z.record(z.string(), z.record(z.string(), fixedValue)).default({}),
  sheet: z.string().optional(),
  headerRow: z.int().min(1).optional(),
  firstDataRow: z.int().min(2).optional(),
  decimalMark: z.enum(['.', ',']).optional(),
  dateOrder: z.enum(['dmy', 'mdy']).optional(),
});

/** How another system's file answers to our fields. */
export type ImportMap = z.infer<typeof importMapSchema>;

async function readJson(path: string): Promise<unknown> {
  const text = new TextDecoder().decode(await readBytes(path));
  try {
    return JSON.parse(text);
  } catch (error) {
    throw unreadable(`The map ${path} is not JSON. ${String(error)}`);
  }
}

export async function readImportMap(path: string | undefined, fields: Fields): Promise<ImportMap> {
  const { data: map, error } = importMapSchema.safeParse(path ? await readJson(path) : {});
  if (error) throw unreadable(`The map ${path} has faults:\n${z.prettifyError(error)}`);

  const names = Object.keys(fields);
  const unknown = Object.keys({ ...map.columns, ...map.fixed, ...map.values }).find(
    (name) => !names.includes(name),
  );
  if (unknown) {
    throw unreadable(
      `The map names "${unknown}" where it needs one of our fields: ${names.join(', ')}.`,
    );
  }
  return map;
}
