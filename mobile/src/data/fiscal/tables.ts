import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The receipts that the fiscal printer has printed, or may have. */
export const fiscalisations = sqliteTable('fiscalisations', {
  documentId: text().primaryKey(),
  /** Null for a copy that its original's fiscal receipt covers. */
  requestId: text(),
  /** Null until the outcome is known. */
  fiscalisedAt: text(),
});
