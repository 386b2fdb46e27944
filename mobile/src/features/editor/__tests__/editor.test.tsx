import { act } from '@testing-library/react-native';
import { aCustomer, aPromotion, aRebateRule, inVan, issue, TODAY } from '@vanround/dev/testing';
import {
  openApp,
  pickDate,
  screen,
  see,
  seeNo,
  tap,
  typeInto,
} from '@vanround/dev/testing/screens';

import { readDraft } from '@/data/drafts/readDraft';
import { startReturn } from '@/data/drafts/startReturn';

import { coffee, openDraft, openShop, typeOnLine } from './openDraft';

const seeTotal = (total) => screen.findByLabelText(`Total ${total}`);

describe('a line', () => {
  test('is repriced by the stepper', async () => {
    await openDraft();

    await tap('One more Coffee');

    expect(await seeTotal('€36.90')).toBeVisible();
  });

  test('takes a discount', async () => {
    await openDraft();

    await typeOnLine('Discount', '12,5');

    expect(await see('Net €17.50')).toBeVisible();
  });

  test.each([
    ['Quantity', '0', 'The quantity must be more than zero'],
    ['Quantity', '1.5', 'Enter a whole number'],
    ['Discount', '101', /^The discount can.t be more than 100/],
  ])('refuses a %s of %s at the field', async (field, text, message) => {
    await openDraft();

    await typeOnLine(field, text);

    expect(await see(message)).toBeVisible();
  });

  test('asks before a tap outside its sheet loses what was typed', async () => {
    await openDraft();
    await tap('Coffee');
    await typeInto('Quantity', '7');

    await tap('Dismiss');

    expect(await see('Discard your changes?')).toBeVisible();
  });

  test('can be removed', async () => {
    await openDraft();

    await tap('Coffee');
    await tap('Remove line');

    expect(await see('No lines yet')).toBeVisible();
  });

  test('of free goods has no stepper', async () => {
    const freeTea = aPromotion({
      requiredItems: [{ productId: 'coffee', qty: '2' }],
      rewardType: 'freeItem',
      rewardValue: '1',
      rewardProductId: 'tea',
    });
    await openDraft({}, await openShop({ promotions: [freeTea] }));
    await see('1 free');

    expect(screen.queryByLabelText('One more Tea')).toBeNull();
  });
});

describe('the product search', () => {
  test('adds several products without closing', async () => {
    await openDraft({ lines: {} });
    await tap('Add product');

    await tap('Add Coffee');
    await tap('Add Tea');

    expect(await see('2 lines · €24.60')).toBeVisible();
  });

  test('shows the price and the van’s stock of a match', async () => {
    await openDraft();
    await tap('Add product');
    await see('Tea');

    await typeInto('Search products', 'chee');
    await seeNo('Tea');

    expect(await see('€10.00 / kg · 10.000 kg in van')).toBeVisible();
  });

  test('shows the list price and the rebate, as the line will', async () => {
    const shop = await openShop({
      customers: [aCustomer({ id: 'larder', rebateGroupId: 'shops' })],
      products: [{ ...coffee, netPrice: '1.99' }],
      'rebate-rules': [aRebateRule({ rebateGroupId: 'shops', productId: 'coffee', percent: '5' })],
      stock: inVan({ coffee: '10' }),
    });
    await openDraft({ type: 'receipt', lines: {} }, shop);

    await tap('Add product');

    expect(await see('€2.45 / pack · 10 in van')).toBeVisible();
    expect(screen.getByText('5% rebate')).toBeVisible();
  });

  test('asks for the weight of a weighted product', async () => {
    await openDraft();
    await tap('Add product');

    await tap('Add Cheese');
    await typeInto('Quantity', '0,75');
    await tap('Save');

    expect(await see('0.750 kg')).toBeVisible();
  });

  test('starts with what the customer bought last', async () => {
    const shop = await openShop();
    await issue(shop.phone, { customerId: 'larder', lines: { tea: '1' } });
    await openDraft({ lines: {} }, shop);

    await tap('Add product');
    await see('Bought last');

    expect(screen.getAllByLabelText(/^Add /)[0]).toHaveAccessibleName('Add Tea');
  });

  test('offers a return only the goods of its sale', async () => {
    const { phone } = await openShop();
    const sale = await issue(phone, { customerId: 'larder', lines: { tea: '3' } });
    await openApp(phone, `/documents/${await startReturn(phone.store, sale.id)}/edit`);

    await tap('Add product');
    await see('Up to 3');

    expect(screen.queryByText('Coffee')).toBeNull();
  });
});

describe('the header', () => {
  test('quotes prices with VAT in gross mode', async () => {
    await openDraft();

    await tap('Prices: Net');
    await tap('Gross');

    expect(await see(/^€12.30 \/ pack/)).toBeVisible();
  });

  test('takes a one-off buyer', async () => {
    await openDraft({ customerId: undefined });
    await tap('Customer: Choose');
    await tap('One-off buyer');

    await typeInto('Name', 'Market stall 12');
    await typeInto('Address', 'The Square');
    await tap('Save');

    expect(await screen.findByLabelText('Customer: Market stall 12')).toBeVisible();
  });

  test('refuses a one-off buyer without an address', async () => {
    await openDraft({ customerId: undefined });
    await tap('Customer: Choose');
    await tap('One-off buyer');

    await typeInto('Name', 'Market stall 12');
    await tap('Save');

    expect(await see("Enter the buyer's address")).toBeVisible();
  });

  test('takes an order’s delivery date', async () => {
    const { phone, id } = await openDraft({ type: 'order' });

    await tap('Pick a date');
    await pickDate('2027-01-20');
    await see('Wed 20 Jan');

    expect(await readDraft(phone.store.db, id, TODAY)).toMatchObject({
      deliveryDate: '2027-01-20',
    });
  });

  test('takes a note', async () => {
    await openDraft();
    await tap('More');
    await tap('Add a note');

    await typeInto('Note', 'Side door');
    await tap('Save');

    expect(await see('Side door')).toBeVisible();
  });

  test('has no "Synchronise stock" on an order', async () => {
    await openDraft({ type: 'order' });

    await tap('More');
    await see('Delete draft');

    expect(screen.queryByText('Synchronise stock')).toBeNull();
  });

  test('synchronises stock on a sale', async () => {
    const { office, phone } = await openDraft();
    await act(() => phone.sync.whenIdle());
    await office.push('stock', inVan({ coffee: '4' }));

    await tap('More');
    await tap('Synchronise stock');

    expect(await see('4 in van')).toBeVisible();
  });
});
