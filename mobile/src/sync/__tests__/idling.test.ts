import { aCustomer, startDay } from '@vanround/dev/testing';

test('a sync with nothing changed makes one request', async () => {
  const { phone, office } = await startDay();
  await office.push('customers', [aCustomer()]);
  await phone.syncNow();
  const before = phone.network.requests.length;

  await phone.syncNow();

  expect(phone.network.requests.slice(before)).toEqual(['GET /account']);
});

test('sets without news cost no commits of their own', async () => {
  const { phone, office } = await startDay();
  await office.updateSettings({ name: 'Renamed Ltd' });
  const onCommit = vi.fn();
  phone.store.onCommit(onCommit);

  await phone.syncNow();

  // One for the account, and one for the time of the sync.
  expect(onCommit).toHaveBeenCalledTimes(2);
});
