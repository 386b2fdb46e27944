import { aProduct, draftOf, inVan, startDay, TODAY } from '@vanround/dev/testing';
import { openApp, see, tap, typeInto } from '@vanround/dev/testing/screens';

test('Acceptance check 8: a cash receipt from a one-off payer is not saved without their name', async () => {
  const { phone, office } = await startDay();
  await openApp(phone, '/cash');
  await tap('New receipt');
  await typeInto('Amount', '25.00');
  await tap('One-off payer');
  await typeInto('Payer’s name', '   ');

  await tap('Receive €25.00');

  expect(await see('Enter a name of at least 3 characters')).toBeOnTheScreen();
  await phone.syncNow();
  expect(await office.readFeed()).toEqual([]);
});

test('Acceptance check 12: "Synchronise stock" in a goods issue updates the stock and its time', async () => {
  const { phone, office } = await startDay({
    products: [aProduct({ id: 'coffee' })],
    stock: inVan({ coffee: '3' }),
  });
  const id = await draftOf(phone, { type: 'goodsIssue', lines: { coffee: '1' } });
  await openApp(phone, `/documents/${id}/edit`);
  await phone.sync.whenIdle();
  await office.push('stock', inVan({ coffee: '8' }));
  phone.clock.set(`${TODAY}T11:25:00Z`);
  await see(/3 .*in van/);

  await tap('More');
  await tap('Synchronise stock');

  expect(await see(/8 .*in van/)).toBeOnTheScreen();
  await tap('More');
  expect(await see('Refreshed Thu 7 Jan at 11:25')).toBeOnTheScreen();
});
