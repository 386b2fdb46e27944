import { customType, numeric } from 'drizzle-orm/pg-core';
import pg from 'pg';

// Each of these is read and written as the text that the API uses.

type AsText = { data: string; driverData: string };

const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(
  pg.types.builtins.TIMESTAMPTZ,
);

/** ISO text allows offsets that PostgreSQL refuses. */
export function toUtc(iso: string): string {
  return new Date(iso).toISOString();
}

export const instant = customType<AsText>({
  dataType: () => 'timestamp(3) with time zone',
  toDriver: toUtc,
  fromDriver: (text) => parseTimestamp(text).toISOString(),
});

/** An id. Comparing bytes makes its indexes quicker than sorting by a language's rules would. */
export const bytewiseText = customType<AsText>({ dataType: () => 'text collate "C"' });

/** Money, with room for any sum of the amounts that the API takes. */
export function amount() {
  return numeric({ precision: 24, scale: 2 });
}

/** A unit price: two places, or up to four where it has them. */
export const price = customType<AsText>({
  dataType: () => 'numeric(13, 4)',
  fromDriver: (text) => text.replace(/0{1,2}$/, ''),
});

/** A quantity, a rate or a figure, without trailing zeros. */
export const exact = customType<AsText>({
  dataType: () => 'numeric(26, 4)',
  fromDriver: (text) => text.replace(/\.?0{1,4}$/, ''),
});
