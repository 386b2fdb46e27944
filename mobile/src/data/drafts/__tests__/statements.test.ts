import { aProduct, draftOf, inVan, issue, register } from '@vanround/dev/testing';

import { addWholeVan } from '../addToCount';
import { copyToDraft } from '../copyToDraft';
import { startReturn } from '../startReturn';
import { coffees, priced, startSelling } from './shop';

async function contentsOf({ db }) {
  const tables = await db.all("select name from sqlite_schema where type = 'table'");
  return Promise.all(tables.map(([name]) => db.all(`select * from "${name}"`)));
}

/** Tells whether the registration got through before the disk was full. */
async function registerWithRoomFor(statements, phone, draftId) {
  let room = statements;
  phone.storage.watchStatements(() => {
    if (room-- === 0) throw new Error('database or disk is full');
  });
  const [outcome] = await Promise.allSettled([register(phone, draftId)]);
  phone.storage.watchStatements(null);
  return outcome.status === 'fulfilled';
}

test('a disk that is full at any statement of Register leaves every table as it was', async () => {
  const { phone } = await startSelling();
  phone.network.goOffline();
  phone.sync.stop();
  const draftId = await draftOf(phone, coffees('2', { paymentMethod: 'credit' }));
  const before = await contentsOf(phone);

  let room = 0;
  while (!(await registerWithRoomFor(room, phone, draftId))) {
    expect(await contentsOf(phone)).toEqual(before);
    room += 1;
  }

  expect(room).toBeGreaterThan(10);
  expect((await register(phone, draftId)).number).toMatch(/00001$/);
});

describe('30 lines take as many statements as 2', () => {
  const ids = Array.from({ length: 30 }, (_, index) => `product-${index}`);

  async function countStatements(lineCount, prepare, work) {
    const lines = Object.fromEntries(ids.slice(0, lineCount).map((id) => [id, '1']));
    const { phone } = await startSelling({
      products: ids.map((id) => aProduct({ id })),
      stock: inVan(lines),
    });
    phone.network.goOffline();
    phone.sync.stop();
    const subject = await prepare(phone, { customerId: 'deli', lines });

    let statements = 0;
    phone.storage.watchStatements(() => statements++);
    await work(phone, subject);
    return statements;
  }

  const emptyCount = (phone) => draftOf(phone, { type: 'stockCount' });

  test.each([
    ['price a draft', draftOf, priced],
    ['register it', draftOf, issue],
    ['copy a document', issue, ({ store }, { id }) => copyToDraft(store, id)],
    ['start its return', issue, ({ store }, { id }) => startReturn(store, id)],
    ['list the van for a count', emptyCount, ({ store }, id) => addWholeVan(store, id)],
  ])('to %s', async (_, prepare, work) => {
    expect(await countStatements(30, prepare, work)).toBe(await countStatements(2, prepare, work));
  });
});
