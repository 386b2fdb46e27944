import { randomUUID } from 'node:crypto';

import { documentSchema } from '@vanround/domain';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { documents } from '../modules/documents/tables';
import { startBackend } from './support/backend';
import { aCustomer, aDocument, anOwnTask, aProduct, aUser, times } from './support/builders';
import { readyToSell } from './support/selling';
import { listen } from './support/sockets';

const { addCompany, db, url } = await startBackend();
const openVan = () => addCompany().then(readyToSell);

test('a document with only the essential fields is completed', async () => {
  const { office, register } = await openVan();
  await office.push('customers', aCustomer({ paymentDays: 14 }));

  const { body, flags } = await register();

  expect(flags).toEqual([]);
  expect(documentSchema.parse(body)).toMatchObject({
    buyer: { name: 'Corner Shop' },
    warehouseId: 'van-anna',
    issueDate: '2027-01-07',
    dueDate: '2027-01-21',
    lines: [{ name: 'Cola', sku: 'cola', unit: 'pcs', vatRate: '0' }],
  });
});

describe('the documents set', () => {
  test("brings a document to the rep's new phone", async () => {
    const { register, signIn } = await openVan();
    const { body } = await register();
    expect((await (await signIn('anna')).pull('documents')).items).toMatchObject([body]);
  });

  test("keeps a document's links", async () => {
    const { register, phone } = await openVan();
    const sourceDocumentIds = [randomUUID()];

    await register({ sourceDocumentIds });

    expect((await phone.pull('documents')).items).toMatchObject([{ sourceDocumentIds }]);
  });

  test('keeps what a count has taken in of a line', async () => {
    const { register, phone } = await openVan();

    await register({ line: { countedQty: '4' } });

    expect((await phone.pull('documents')).items).toMatchObject([{ lines: [{ countedQty: '4' }] }]);
  });

  test("holds nothing of another rep's", async () => {
    const { register, signIn } = await openVan();
    await register();
    expect((await (await signIn('ben')).pull('documents')).items).toEqual([]);
  });

  test('goes back no more than 90 days', async () => {
    const { register, phone } = await openVan();
    const { entityId } = await register();
    await db
      .update(documents)
      .set({ stamp: sql`now() - interval '91 days'` })
      .where(eq(documents.id, entityId));
    expect((await phone.pull('documents')).items).toEqual([]);
  });
});

describe('a sale that has already happened is taken', () => {
  test.each([
    ['priceDiffers', (office) => office.push('products', aProduct({ netPrice: '11.00' }))],
    ['productDeleted', (office) => office.delete('products', 'cola')],
    ['customerDeleted', (office) => office.delete('customers', 'c1')],
    ['customerReassigned', (office) => office.push('customers', aCustomer({ userId: 'ben' }))],
    [
      'warehouseChanged',
      (office) => office.push('users', aUser('anna', { warehouseId: 'van-ben' })),
    ],
  ])('and flagged %s after that change by the office', async (flag, change) => {
    const { office, register } = await openVan();
    await change(office);
    expect((await register({ warehouseId: 'van-anna' })).flags).toEqual([flag]);
  });

  test('and flagged when the van held too little', async () => {
    const { register, stock } = await openVan();
    expect((await register({ qty: '11' })).flags).toEqual(['stockShort']);
    expect(await stock()).toBe('-1');
  });

  test('and flagged when its number was used before', async () => {
    const { register } = await openVan();
    await register({ number: 'INV/01A/00001' });
    expect((await register({ number: 'INV/01A/00001' })).flags).toEqual(['numberRepeated']);
  });
});

test('a return of a sale that the office lacks is flagged', async () => {
  const { register } = await openVan();
  const { flags } = await register({ type: 'return', correctsDocumentId: randomUUID() });
  expect(flags).toEqual(['originalMissing']);
});

test.each([
  ['totalGross: Must be 40.00, the sum of the lines.', { totalGross: '39.99' }],
  ['lines.0.productId: There is no product "tea".', { line: { productId: 'tea' } }],
  ['customerId: There is no customer "c9".', { customerId: 'c9' }],
  ['warehouseId: "van-ben" is not your warehouse.', { warehouseId: 'van-ben' }],
])('a document is refused with: %s', async (reason, fields) => {
  const { phone } = await openVan();
  expect(await phone.post('/documents', aDocument(fields))).toMatchObject({
    status: 422,
    body: { reason },
  });
});

test('one refused document does not take down those sent at the same moment', async () => {
  const { office, phone } = await openVan();
  const sent = times(20, (index) => aDocument({ customerId: index === 10 ? 'c9' : 'c1' }));

  const replies = await Promise.all(sent.map((document) => phone.post('/documents', document)));

  expect(replies.map((reply) => reply.status)).toEqual(
    times(20, (index) => (index === 10 ? 422 : 200)),
  );
  expect(await office.feed()).toHaveLength(19);
});

describe('a rejection', () => {
  test('reaches the phone with its reason', async () => {
    const { office, phone, register } = await openVan();
    const sale = await register();
    await phone.pull('documents');

    await office.reject(sale, 'On hold');

    expect((await phone.pull('documents')).items).toMatchObject([
      { state: 'rejected', rejectReason: 'On hold' },
    ]);
  });

  test('is announced live, with the figures that it changes', async () => {
    const { office, phone, register } = await openVan();
    const { sets } = await listen(url, phone.token);
    const sale = await register();
    await expect.poll(() => sets).toContain('customers');
    sets.length = 0;

    await office.reject(sale);

    await expect.poll(() => sets).toEqual(['stock', 'customers', 'documents']);
  });

  test('cannot follow an acceptance', async () => {
    const { office, register } = await openVan();
    const sale = await register();
    await office.accept(sale);

    expect((await office.reject(sale)).status).toBe(409);
  });

  test('cannot be changed to an acceptance', async () => {
    const { office, register } = await openVan();
    const sale = await register();
    await office.reject(sale);

    expect((await office.accept(sale)).status).toBe(409);
  });

  test.each([
    ['anna', true],
    ['ben', false],
  ])(
    "of anna's sale, confirmed as undone by %s, reaches her new phone with undone %s",
    async (username, undone) => {
      const { office, register, signIn } = await openVan();
      const sale = await register();
      await office.reject(sale);

      const reply = await (await signIn(username)).post(`/documents/${sale.entityId}/undone`, {});

      expect(reply.body).toEqual({ id: sale.entityId });
      expect((await (await signIn('anna')).pull('documents')).items).toMatchObject([{ undone }]);
    },
  );

  test('is only for documents', async () => {
    const { office, phone } = await openVan();
    await phone.post('/tasks', anOwnTask());
    expect((await office.reject((await office.feed())[0])).status).toBe(422);
  });
});
