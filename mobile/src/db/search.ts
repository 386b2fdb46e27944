import { searchWordsOf } from '@vanround/domain';
import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Not `like`, in which a typed % or _ would match anything. */
export function contains(column: SQLWrapper, text: string): SQL {
  return sql`instr(${column}, ${text}) > 0`;
}

/** Whether a search column holds each word of the query, in any order. A blank query matches all. */
export function containsWords(column: SQLWrapper, query: string): SQL {
  return and(...searchWordsOf(query).map((word) => contains(column, word))) ?? sql`true`;
}
