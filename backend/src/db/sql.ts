import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { customType, numeric } from 'drizzle-orm/pg-core';
import pg from 'pg';

const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(
  pg.types.builtins.TIMESTAMPTZ,
);

/** A column for a moment in time, read and written as the ISO text that the API uses. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  toDriver: (iso) => new Date(iso).toISOString(),
  fromDriver: (text) => parseTimestamp(text).toISOString(),
});

/** A column for money, with room for any sum of the amounts that the API takes. */
export function amount() {
  return numeric({ precision: 24, scale: 2 });
}

/** Like `inArray`, but the list is one parameter, so it may be of any length. */
export function isAnyOf(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** For a statement that always returns one row. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('A statement that must return a row returned none.');
  return row;
}
