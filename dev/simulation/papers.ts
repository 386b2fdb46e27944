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
    state: z.string(),
    replacesDocumentId: z.string().nullable(),
    alreadyCounted: z.array(z.string()).default([]),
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

/** Adds the work to the rep's papers, if it got finished. */
export function keepPaper(phone: TestPhone, papers: Paper[], work: Pick<Paper, 'kind' | 'id'>) {
  const paper = findPaper(phone, work);
  if (paper?.kind === 'document') {
    paper.alreadyCounted = countedSince(paper.replacesDocumentId, phone, papers);
  }
  if (paper) papers.push(paper);
}

/** The goods of a copy moved with its rejected original, so a count made since has seen that. */
function countedSince(originalId: string | null, phone: TestPhone, papers: Paper[]): string[] {
  const original = papers.find(({ id }) => id === originalId);
  if (original?.kind !== 'document') return [];
  if (original.replacesDocumentId) return countedSince(original.replacesDocumentId, phone, papers);

  return papers.slice(papers.indexOf(original)).flatMap((paper) => {
    const later = findPaper(phone, paper);
    if (later?.kind !== 'document' || later.state === 'rejected') return [];
    return later.type === 'stockCount' ? later.lines.map((line) => line.productId) : [];
  });
}
