import { aPackaging, draftOf, inVan, issue, register } from '@vanround/dev/testing';
import { differenceOf } from '@vanround/domain';

import { readDocument } from '@/data/documents/reads';
import { readVanStock } from '@/data/stock/reads';

import { addProduct } from '../addProduct';
import { addUncounted, addWholeVan } from '../addToCount';
import { changeLine, stepLine } from '../changeLine';
import { copyToDraft } from '../copyToDraft';
import { deleteDraftIfEmpty } from '../deleteDraft';
import { listDrafts } from '../listDrafts';
import { coffees, firstLineId, priced, startSelling } from './shop';

const countOf = (lines) => ({ type: 'stockCount', lines });

async function countWholeVan(phone) {
  const id = await draftOf(phone, countOf({}));
  await addWholeVan(phone.store, id);
  return id;
}

test('the whole van is listed as uncounted, packaging too, with what is expected', async () => {
  const { phone } = await startSelling({
    packagings: [aPackaging({ id: 'crate' })],
    stock: inVan({ coffee: '10', tea: '0', crate: '4' }),
  });

  const { lines } = await priced(phone, await countWholeVan(phone));

  expect(lines).toMatchObject([
    { name: 'Coffee', countState: 'uncounted', expectedQty: '10' },
    { name: 'Crate', countState: 'uncounted', expectedQty: '4' },
  ]);
});

test('listing the whole van keeps what has been counted already', async () => {
  const { phone } = await startSelling();
  const id = await draftOf(phone, countOf({ tea: '7' }));

  await addWholeVan(phone.store, id);

  expect((await priced(phone, id)).lines).toMatchObject([
    { name: 'Tea', qty: '7', countState: 'counted' },
    { name: 'Coffee', countState: 'uncounted' },
  ]);
});

test('a scan counts one of a listed product', async () => {
  const { phone } = await startSelling();
  const draftId = await countWholeVan(phone);

  await addProduct(phone.store, { draftId, productId: 'coffee' });

  expect((await priced(phone, draftId)).lines[0]).toMatchObject({
    qty: '1',
    countState: 'counted',
  });
});

test('stepping down to zero keeps the line', async () => {
  const { phone } = await startSelling();
  const id = await draftOf(phone, countOf({ coffee: '1' }));

  await stepLine(phone.store, { lineId: await firstLineId(phone, id), by: -1 });

  expect((await priced(phone, id)).lines).toMatchObject([{ qty: '0', countState: 'counted' }]);
});

test('zero is a count, and a product that was not counted stays as it was', async () => {
  const { phone } = await startSelling();
  const id = await countWholeVan(phone);
  await changeLine(phone.store, { lineId: await firstLineId(phone, id), qty: '0' });

  await issue(phone, id);

  const stock = await readVanStock(phone.db, ['coffee', 'tea']);
  expect(Object.fromEntries(stock)).toEqual({ coffee: '0', tea: '10' });
});

test('the office is told the difference', async () => {
  const { phone, office } = await startSelling();

  await issue(phone, countOf({ coffee: '8' }));
  await phone.syncNow();

  const [{ body }] = await office.readFeed();
  expect(body.lines.map(differenceOf)).toEqual(['-2']);
});

test('a count with nothing counted is not registered', async () => {
  const { phone } = await startSelling();

  expect(await register(phone, await countWholeVan(phone))).toMatchObject({ refusal: 'noLines' });
});

describe('a product that was counted', () => {
  async function countThenIssue(outline) {
    const { phone } = await startSelling();
    const id = await draftOf(phone, countOf({ coffee: '9', tea: '10' }));
    await issue(phone, outline);
    return { phone, id };
  }

  test('and then sold has to be counted again', async () => {
    const { phone, id } = await countThenIssue(coffees('2'));

    const { message } = await register(phone, id);

    expect(message).toBe('Count Coffee again: stock has moved since you counted.');
  });

  test('again after a sale is compared with what the sale left', async () => {
    const { phone, id } = await countThenIssue(coffees('2'));

    await changeLine(phone.store, { lineId: await firstLineId(phone, id), qty: '7' });

    expect((await issue(phone, id)).lines[0]).toMatchObject({ qty: '7', expectedQty: '8' });
  });

  test('and then only ordered stays counted', async () => {
    const { phone, id } = await countThenIssue(coffees('2', { type: 'order' }));

    expect(await register(phone, id)).toMatchObject({ ok: true });
  });
});

test('the copy of a count lists its products to be counted afresh', async () => {
  const { phone } = await startSelling();
  const count = await issue(phone, countOf({ coffee: '8' }));

  const copy = await priced(phone, await copyToDraft(phone.store, count.id));

  expect(copy.lines).toMatchObject([{ name: 'Coffee', countState: 'uncounted' }]);
});

test('a count waits for a sale that has failed to send', async () => {
  const { phone } = await startSelling();
  phone.network.answerWith('POST /documents', {
    status: 409,
    body: { code: 'conflict', reason: 'No.' },
  });
  await issue(phone, coffees('2'));
  await phone.sync.whenIdle();

  const result = await register(phone, await draftOf(phone, countOf({ coffee: '8' })));

  expect(result).toMatchObject({ refusal: 'failedItem' });
});

test('any refusal rejects a count, so that it never wipes out later sales', async () => {
  const { phone } = await startSelling();
  phone.network.answerWith('POST /documents', { status: 403, body: { code: 'no', reason: 'No' } });
  const count = await issue(phone, { type: 'stockCount', lines: { coffee: '9' } });

  await issue(phone, { type: 'receipt', lines: { coffee: '4' } });
  await phone.syncNow();

  expect(await readDocument(phone.db, count.id)).toMatchObject({ state: 'rejected' });
  expect((await readVanStock(phone.db, ['coffee'])).get('coffee')).toBe('6');
});

test('a list of products still to count is kept when the rep leaves it', async () => {
  const { phone } = await startSelling();
  const draftId = await draftOf(phone, { type: 'stockCount' });
  await addUncounted(phone.store, draftId, 'coffee');

  await deleteDraftIfEmpty(phone.store, draftId);

  expect(await listDrafts(phone.db)).toMatchObject([{ id: draftId }]);
});
