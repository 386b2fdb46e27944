import { testPhone } from '@vanround/dev/testing';
import { sql } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { messageOf } from '@/utils/messageOf';

import { isOneOf, upsertRows } from '../bulk';
import { prepareDatabase } from '../database';

const things = sqliteTable('things', {
  id: text().primaryKey(),
  name: text(),
  liked: integer({ mode: 'boolean' }),
  tags: text({ mode: 'json' }),
});

const manyThings = (length) => Array.from({ length }, (_, index) => ({ id: `thing-${index}` }));

async function openThings() {
  const connection = await testPhone({}).launch().devices.openDatabase('things.db');
  const database = await prepareDatabase(connection);
  await connection.exec(
    'create table things (id text primary key, name text, liked integer, tags text)',
  );
  return { ...database, connection };
}

describe('a transaction', () => {
  test('that throws leaves nothing behind', async () => {
    const { db, transaction } = await openThings();

    const attempt = transaction(async (tx) => {
      await tx.insert(things).values({ id: 'half' });
      throw new Error('Stopped');
    });

    await expect(attempt).rejects.toThrow('Stopped');
    expect(await db.$count(things)).toBe(0);
  });

  test('is never seen half done', async () => {
    const { db, transaction } = await openThings();
    let readMeanwhile;

    await transaction(async (tx) => {
      await tx.insert(things).values({ id: 'first' });
      readMeanwhile = db.select().from(things).execute();
      await new Promise((resolve) => setImmediate(resolve));
      await tx.insert(things).values({ id: 'second' });
    });

    expect(await readMeanwhile).toHaveLength(2);
  });

  test('that fills the disk says so', async () => {
    const { db, transaction } = await openThings();
    await db.run(sql`pragma max_page_count = 1`);

    const tooLarge = transaction((tx) => upsertRows(tx, things, manyThings(5000)));

    expect(await tooLarge.catch(messageOf)).toContain("The phone's storage is full");
  });

  test('works after one that filled the disk', async () => {
    const { db, transaction } = await openThings();
    await db.run(sql`pragma max_page_count = 1`);
    await expect(transaction((tx) => upsertRows(tx, things, manyThings(5000)))).rejects.toThrow();

    await transaction((tx) => upsertRows(tx, things, manyThings(1)));

    expect(await db.$count(things)).toBe(1);
  });
});

test('a database that is opened again is not migrated again', async () => {
  const { connection } = await openThings();

  await expect(prepareDatabase(connection)).resolves.toBeDefined();
});

describe('writing rows in bulk', () => {
  test('gives every kind of value back unchanged', async () => {
    const { db } = await openThings();
    const rows = [
      { id: '007', name: '10.50', liked: true, tags: [{ label: 'say "hi"' }] },
      { id: 'b', name: `Żabka 🚚 '<b>\\`, liked: false, tags: [] },
      { id: 'c', name: null, liked: null, tags: null },
    ];

    await upsertRows(db, things, rows);

    expect(await db.select().from(things)).toEqual(rows);
  });

  test('leaves alone a column that the rows lack', async () => {
    const { db } = await openThings();
    await upsertRows(db, things, [{ id: 'a', name: 'Old', liked: true }]);

    await upsertRows(db, things, [{ id: 'a', name: 'New' }]);

    expect(await db.select().from(things)).toMatchObject([{ name: 'New', liked: true }]);
  });

  test("is not bound by SQLite's limit on parameters", async () => {
    const { db } = await openThings();
    const rows = manyThings(40_000);
    const ids = rows.map((row) => row.id);

    await upsertRows(db, things, rows);

    expect(await db.$count(things, isOneOf(things.id, ids))).toBe(40_000);
  });
});
