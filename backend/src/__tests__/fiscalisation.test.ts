import { expect, test } from 'vitest';

import { startBackend } from './support/backend';
import { readyToSell } from './support/selling';

const { addCompany } = await startBackend();

const fiscalisedAt = '2027-01-07T09:05:00.000Z';

async function afterSending(type) {
  const van = await readyToSell(await addCompany());
  const sale = await van.register({ type });
  const fiscalise = (phone = van.phone) =>
    phone.post(`/documents/${sale.entityId}/fiscalisation`, { fiscalisedAt });
  return { ...van, sale, fiscalise };
}

test('a fiscalisation reported twice reaches the feed once, after its receipt', async () => {
  const { office, sale, fiscalise } = await afterSending('receipt');
  await fiscalise();
  expect((await fiscalise()).body).toEqual({ id: sale.entityId });
  expect(await office.feed()).toMatchObject([
    sale,
    { kind: 'fiscalisation', entityId: sale.entityId, body: { fiscalisedAt } },
  ]);
});

test('a new phone learns that the receipt is fiscalised', async () => {
  const { signIn, fiscalise } = await afterSending('receipt');
  await fiscalise();
  expect((await (await signIn('anna')).pull('documents')).items).toMatchObject([
    { fiscalised: true },
  ]);
});

test('a receipt that the office rejected meanwhile is flagged', async () => {
  const { office, sale, fiscalise } = await afterSending('receipt');
  await office.reject(sale);
  await fiscalise();
  expect((await office.feed()).at(-1).flags).toEqual(['receiptRejected']);
});

test('an invoice cannot be fiscalised', async () => {
  const { fiscalise } = await afterSending('invoice');
  expect((await fiscalise()).status).toBe(422);
});

test("a rep cannot fiscalise another's receipt", async () => {
  const { signIn, fiscalise } = await afterSending('receipt');
  expect((await fiscalise(await signIn('ben'))).status).toBe(404);
});
