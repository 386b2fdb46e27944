import { ADMIN_PIN, draftOf, startDay, TODAY } from '@vanround/dev/testing';

import { readDraft } from '@/data/drafts/readDraft';

import { changePricing } from '../changePricing';

test("the phone's own price mode starts new drafts, also after a restart and a sync", async () => {
  const { phone } = await startDay();
  await changePricing(phone.session, { defaultPriceMode: 'gross' });

  await phone.restart();
  await phone.sync.whenIdle();

  const draft = await readDraft(phone.db, await draftOf(phone), TODAY);
  expect(draft.priceMode).toBe('gross');
});

test('a later change by the office replaces that setting and no other', async () => {
  const { phone, office } = await startDay();
  await changePricing(phone.session, { defaultPriceMode: 'gross', minMarginPct: '5' });

  await office.updateSettings({ minMarginPct: '20' });
  await phone.syncNow();

  expect(phone.session.account.get().company).toMatchObject({
    defaultPriceMode: 'gross',
    minMarginPct: '20',
  });
});

describe('a PIN changed on the phone', () => {
  const OWN_PIN = '246801';

  async function changePin() {
    const { phone, office } = await startDay({ settings: { adminPin: ADMIN_PIN } });
    await phone.session.adminPin.change(OWN_PIN);
    return { phone, office, check: phone.session.adminPin.check };
  }

  test("takes the place of the office's", async () => {
    const { phone, check } = await changePin();

    await phone.syncNow();

    expect(await check(ADMIN_PIN)).toMatchObject({ kind: 'wrong' });
    expect(await check(OWN_PIN)).toEqual({ kind: 'accepted' });
  });

  test('is replaced when the office sets a new one', async () => {
    const { phone, office, check } = await changePin();

    await office.updateSettings({ adminPin: '975310' });
    await phone.syncNow();

    expect(await check('975310')).toEqual({ kind: 'accepted' });
  });
});
