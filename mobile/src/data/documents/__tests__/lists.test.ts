import { issue, signedInPhone } from '@vanround/dev/testing';
import { idsOf } from '@vanround/domain';

import { coffees, startSelling } from '../../drafts/__tests__/shop';
import { countDocumentsByState, searchDocuments } from '../lists';
import { readBoughtLast, readDocument } from '../reads';

async function issueThree() {
  const day = await startSelling();
  const { phone } = day;
  const invoice = await issue(phone, { customerId: 'deli', lines: { tea: '1', coffee: '2' } });
  await phone.syncNow();
  phone.network.goOffline();
  phone.clock.advance(1000);
  const order = await issue(phone, coffees('6', { type: 'order' }));
  phone.clock.advance(1000);
  const receipt = await issue(phone, { type: 'receipt', lines: { tea: '4' } });
  return { ...day, documents: { invoice, order, receipt } };
}

test.each([
  [{}, ['receipt', 'order', 'invoice']],
  [{ query: 'deli QUAY' }, ['order', 'invoice']],
  [{ query: 'rec/' }, ['receipt']],
  [{ type: 'order' }, ['order']],
  [{ state: 'sent' }, ['invoice']],
])('the filter %o lists %o', async (filter, names) => {
  const { phone, documents } = await issueThree();

  const found = await searchDocuments(phone.db, { ...filter, limit: 10 });

  expect(idsOf(found)).toEqual(names.map((name) => documents[name].id));
});

test('documents are counted by state', async () => {
  const { phone } = await issueThree();

  expect(await countDocumentsByState(phone.db)).toMatchObject({ queued: 2, sent: 1, rejected: 0 });
});

test('what a customer bought last has each product once, the latest first', async () => {
  const { phone } = await issueThree();

  expect(await readBoughtLast(phone.db, 'deli')).toEqual(['coffee', 'tea']);
});

test('a new phone gets a sent document just as it was registered', async () => {
  const { company, documents } = await issueThree();

  const newPhone = await signedInPhone(company);

  const { invoice } = documents;
  expect(await readDocument(newPhone.db, invoice.id)).toEqual({
    ...invoice,
    state: 'sent',
    madeHere: false,
  });
});
