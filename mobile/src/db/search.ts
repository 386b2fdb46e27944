import { searchWordsOf } from '@vanround/domain';
import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** `glob` scans faster than `instr` and `like`. In brackets, a typed wildcard is plain text. */
export function contains(column: SQLWrapper, text: string): SQL {
  const pattern = `*${text.replace(/[*?[]/g, '[$&]')}*`;
  return sql`${column} glob ${pattern}`;
}

/** Whether a search column holds each word of the query, in any order. A blank query matches all. */
export function containsWords(column: SQLWrapper, query: string): SQL {
  return and(...searchWordsOf(query).map((word) => contains(column, word))) ?? sql`true`;
}
