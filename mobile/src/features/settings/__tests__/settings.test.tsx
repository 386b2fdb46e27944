import { ADMIN_PIN, aProduct, startDay, startFiscalPrinter } from '@vanround/dev/testing';
import {
  openApp,
  phonePrinter,
  see,
  seeNo,
  sendToBackground,
  tap,
  typeInto,
} from '@vanround/dev/testing/screens';

async function openSetting(name, pin = ADMIN_PIN) {
  const { phone } = await startDay({ settings: { adminPin: ADMIN_PIN }, products: [aProduct()] });
  await openApp(phone, '/settings');
  await tap(name);
  await typeInto('Admin PIN', pin);
  await tap('Unlock');
  return phone;
}

test('a wrong PIN keeps a setting closed', async () => {
  await openSetting('Margin', '000000');

  await see(/Wrong PIN/);
  await seeNo('Minimum margin (%)');
});

test('the settings lock again when the phone is put away', async () => {
  await openSetting('Printer');
  await tap('Done');
  await see('Unlocked');

  sendToBackground();

  await see('Needs the PIN');
});

test('an open setting closes when the phone is put away', async () => {
  await openSetting('Change the admin PIN');
  await see('New PIN');

  sendToBackground();

  await seeNo('New PIN');
});

test('the default price mode survives a restart', async () => {
  const phone = await openSetting('Default price mode');
  await tap('Gross');
  await see('Documents start in gross prices');

  await openApp(phone, '/settings');

  await see('Documents start in gross prices');
});

test('the margin takes a type and a percent typed with a comma', async () => {
  await openSetting('Margin');
  await tap('Commercial, of price');
  await typeInto('Minimum margin (%)', '12,5');

  await tap('Save');

  await see('At least 12.5%, commercial');
});

test('a margin of 100% is refused at the field', async () => {
  await openSetting('Margin');

  await typeInto('Minimum margin (%)', '100');

  await see('Must be below 100');
});

test('the test page is printed on the chosen paper', async () => {
  await openSetting('Printer');
  await tap('80 mm roll');

  await tap('Print a test page');

  expect(phonePrinter.print).toHaveBeenCalledWith(expect.objectContaining({ paper: 'roll' }), null);
});

describe('pairing a fiscal printer', () => {
  async function typeAddress() {
    const phone = await openSetting('Fiscal printer');
    const printer = await startFiscalPrinter(phone);
    await typeInto('Printer address', printer.url);
    return { phone, printer };
  }

  test('stores its address and its VAT letters', async () => {
    const { phone, printer } = await typeAddress();

    await tap('Check printer');
    await tap('Pair');

    await see(printer.url);
    expect(phone.session.settings.current.get().fiscalPrinter.vatLetters).toMatchObject({
      23: 'A',
    });
  });

  test('that doesn’t answer says what to check', async () => {
    const { printer } = await typeAddress();
    printer.switchOff();

    await tap('Check printer');

    await see(/Check that it is switched on/);
  });
});

describe('a new PIN', () => {
  async function save(pin, repeated) {
    const phone = await openSetting('Change the admin PIN');
    await typeInto('New PIN', pin);
    await typeInto('New PIN again', repeated);
    await tap('Save');
    return phone;
  }

  test('is accepted from then on', async () => {
    const phone = await save('975310', '975310');

    await see('Admin PIN changed');
    expect(await phone.session.adminPin.check('975310')).toEqual({ kind: 'accepted' });
  });

  test('is confirmed by a toast that gives way to the next sheet', async () => {
    await save('975310', '975310');
    await see('Admin PIN changed');

    await tap('Margin');

    await seeNo('Admin PIN changed');
  });

  test('must be typed the same twice', async () => {
    await save('975310', '975311');

    await see('The two PINs differ');
  });
});
