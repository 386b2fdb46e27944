import { DOCUMENT_TYPE_NAMES } from '@vanround/domain';
import { z } from 'zod';

import type { TestPhone } from '../testing';

const numbered = { id: z.string(), number: z.string(), customerId: z.string().nullable() };
const linesSchema = z.array(z.object({ productId: z.string(), qty: z.string() }));

const paperSchema = z.discriminatedUnion('kind', [
  z.object({
    ...numbered,
    kind: z.literal('document'),
    type: z.enum(DOCUMENT_TYPE_NAMES),
    paymentMethod: z.string(),
    totalGross: z.string(),
    lines: z.string().transform((json) => linesSchema.parse(JSON.parse(json))),
  }),
  z.object({ ...numbered, kind: z.literal('cash'), direction: z.string(), amount: z.string() }),
  z.object({ kind: z.literal('task'), id: z.string() }),
  z.object({ kind: z.literal('fiscalisation'), id: z.string() }),
]);

/** The rep's own copy of a piece of finished work. */
export type Paper = z.infer<typeof paperSchema>;

const FINISHED_WORK: Record<Paper['kind'], string> = {
  document: 'SELECT * FROM documents WHERE id = ?',
  cash: 'SELECT * FROM cashEntries WHERE id = ?',
  task: "SELECT id FROM tasks WHERE id = ? AND state <> 'open'",
  fiscalisation: 'SELECT documentId AS id FROM fiscalisations WHERE documentId = ?',
};

/** Reads the phone's disk directly, since the app may have died before it could answer. */
export function findPaper(
  phone: TestPhone,
  { kind, id }: Pick<Paper, 'kind' | 'id'>,
): Paper | null {
  const [database] = phone.storage.databases.values();
  const row = database?.prepare<[string], object>(FINISHED_WORK[kind]).get(id);
  return row ? paperSchema.parse({ ...row, kind }) : null;
}
