import { aProduct, inVan, issue, startDay } from '@vanround/dev/testing';

import { readCashOnHand } from '@/data/account/reads';
import { readVanStock } from '@/data/stock/reads';

const sellOne = (phone) => issue(phone, { type: 'receipt', lines: { coffee: '1' } });

async function backUpWithOneSaleUnsent() {
  const { phone, office } = await startDay({
    products: [aProduct({ id: 'coffee' })],
    stock: inVan({ coffee: '10' }),
  });
  await sellOne(phone);
  await phone.syncNow();
  phone.network.goOffline();
  await sellOne(phone);
  await phone.sync.whenIdle();
  const backup = phone.storage.backUp();

  async function restore() {
    phone.kill();
    backup.restore();
    phone.network.goOnline();
    await phone.restart();
  }
  return { phone, office, restore };
}

async function restoreAfterAThirdSale() {
  const { phone, office, restore } = await backUpWithOneSaleUnsent();
  phone.network.goOnline();
  await sellOne(phone);
  await phone.syncNow();
  await restore();
  return { phone, office };
}

describe('a phone restored from a backup', () => {
  test('asks the rep to sign in before any more work', async () => {
    const { phone } = await restoreAfterAThirdSale();

    expect(phone.auth.state.get().status).toBe('signedOut');
  });

  test('starts a new series, so that no number is used twice', async () => {
    const { phone, office } = await restoreAfterAThirdSale();
    const usedNumbers = (await office.readFeed()).map((item) => item.body.number);
    await phone.signIn();

    const { number } = await sellOne(phone);

    expect(number).toMatch(/00001$/);
    expect(usedNumbers).not.toContain(number);
  });

  test('counts once a sale that was sent after the backup', async () => {
    const { phone } = await restoreAfterAThirdSale();

    await phone.signIn();

    expect((await readVanStock(phone.db, ['coffee'])).get('coffee')).toBe('7');
    expect(await readCashOnHand(phone.db)).toBe('36.90');
  });

  test('sends a sale that only the backup had', async () => {
    const { phone, office, restore } = await backUpWithOneSaleUnsent();

    await restore();
    await phone.signIn();

    expect(await office.readFeed()).toHaveLength(2);
  });
});
