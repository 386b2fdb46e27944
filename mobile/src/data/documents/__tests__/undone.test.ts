import { issue, signedInPhone } from '@vanround/dev/testing';

import { startReturn } from '@/data/drafts/startReturn';
import { readOutbox } from '@/data/outbox/reads';

import { rejectAtOffice, startSelling } from '../../drafts/__tests__/shop';
import { confirmUndone } from '../confirmUndone';
import { readUnsettledRejections } from '../lists';

const twoCoffees = { type: 'receipt', lines: { coffee: '2' } };

test('a new phone is not reminded of a sale that was undone', async () => {
  const day = await startSelling();
  const sale = await issue(day.phone, twoCoffees);
  await rejectAtOffice(day, sale);

  await confirmUndone(day.phone.store, sale.id);
  await day.phone.sync.whenIdle();

  const newPhone = await signedInPhone(day.company);
  expect(await readUnsettledRejections(newPhone.db)).toEqual([]);
});

test('undoing a sale that the server never took leaves nothing in the outbox', async () => {
  const { phone } = await startSelling();
  phone.network.answerWith('POST /documents', { status: 422, body: { code: 'no', reason: 'No' } });
  const sale = await issue(phone, twoCoffees);
  await phone.sync.whenIdle();

  await confirmUndone(phone.store, sale.id);
  await phone.sync.whenIdle();

  expect(await readOutbox(phone.db)).toEqual([]);
});

test('a sale cannot be undone while a return from it still counts', async () => {
  const day = await startSelling();
  const sale = await issue(day.phone, twoCoffees);
  const returned = await issue(day.phone, await startReturn(day.phone.store, sale.id));
  await rejectAtOffice(day, sale);

  const result = await confirmUndone(day.phone.store, sale.id);

  expect(result).toEqual({ ok: false, message: expect.stringContaining(returned.number) });
});
