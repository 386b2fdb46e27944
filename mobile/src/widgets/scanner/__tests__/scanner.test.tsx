import { fireEvent } from '@testing-library/react-native';
import { aCustomer, aProduct, startDay } from '@vanround/dev/testing';
import {
  bringToFront,
  openApp,
  phoneCamera,
  scan,
  screen,
  see,
  seeNo,
  sendToBackground,
  tap,
  typeInto,
} from '@vanround/dev/testing/screens';

import { readDraft } from '@/data/drafts/readDraft';
import { startDraft } from '@/data/drafts/startDraft';

const COFFEE = '5901234123457';
const SHARED = '036000291452';
const UNKNOWN = '4006381333931';

async function openScanner({ allowed = true } = {}) {
  const { phone } = await startDay({
    customers: [aCustomer({ id: 'larder' })],
    products: [
      aProduct({ id: 'coffee', barcodes: [COFFEE] }),
      aProduct({ name: 'Black tea', barcodes: [SHARED] }),
      aProduct({ name: 'Green tea', barcodes: [SHARED] }),
    ],
  });
  const draftId = await startDraft(phone.store, { type: 'order', customerId: 'larder' });
  await openApp(phone, `/documents/${draftId}/edit`);
  phoneCamera.allowed = allowed;
  await tap('Scan');

  const quantities = async () => (await readDraft(phone.db, draftId)).lines.map((line) => line.qty);
  return { quantities };
}

describe('scanning', () => {
  test('stays open, and a second scan raises the same line', async () => {
    const { quantities } = await openScanner();

    await scan(COFFEE);
    await scan(COFFEE);

    await see('Added 1 · 2 in all');
    expect(await quantities()).toEqual(['2']);
  });

  test('a label that stays in view is added once', async () => {
    const { quantities } = await openScanner();

    await scan(COFFEE);
    phoneCamera.viewfinder.onBarcode(COFFEE);
    await scan(UNKNOWN);

    await see('Product not found');
    expect(await quantities()).toEqual(['1']);
  });

  test('a code that several products have adds none of them', async () => {
    const { quantities } = await openScanner();

    await scan(SHARED);

    await see('Which product is it?');
    expect(await quantities()).toEqual([]);
  });

  test('an unknown code offers the manual search', async () => {
    await openScanner();
    await scan(UNKNOWN);
    await see('Product not found');

    await tap('Search');

    await see('Ground coffee');
    await seeNo('Scanner');
  });
});

describe('a typed code', () => {
  test('may keep the gaps that the label prints', async () => {
    await openScanner();

    await typeInto('Type a barcode', '5 901234 123457');
    await tap('Add');

    await see('Added 1 · 1 in all');
  });

  test('is kept while the one before it is still being added', async () => {
    await openScanner();
    await typeInto('Type a barcode', COFFEE);

    fireEvent.press(screen.getByLabelText('Add'));
    fireEvent.changeText(screen.getByLabelText('Type a barcode'), '590');

    await see('1 item added');
    expect(screen.getByDisplayValue('590')).toBeOnTheScreen();
  });

  test('stays in the field when a digit is wrong', async () => {
    await openScanner();

    await typeInto('Type a barcode', '5901234123458');
    await tap('Add');

    await see('Invalid barcode');
    expect(screen.getByDisplayValue('5901234123458')).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  test('has a torch', async () => {
    await openScanner();

    await tap('Turn the torch on');

    expect(phoneCamera.viewfinder.torch).toBe(true);
  });

  test('stops when the app goes to the background', async () => {
    await openScanner();
    await scan(COFFEE);

    sendToBackground();

    expect(phoneCamera.viewfinder).toBeNull();
  });

  test('says so when it fails to start', async () => {
    await openScanner();
    await screen.findByLabelText('Turn the torch on');

    phoneCamera.viewfinder.onFailure();

    await see('The camera didn’t start');
  });

  test('when denied, is explained with a way to the system settings', async () => {
    await openScanner({ allowed: false });
    await see('Camera access is off');

    await tap('Open settings');

    expect(phoneCamera.openSettings).toHaveBeenCalledTimes(1);
  });

  test('starts when the rep comes back from allowing it', async () => {
    await openScanner({ allowed: false });
    await see('Camera access is off');

    sendToBackground();
    phoneCamera.allowed = true;
    bringToFront();

    await scan(COFFEE);
    await see('1 item added');
  });
});
