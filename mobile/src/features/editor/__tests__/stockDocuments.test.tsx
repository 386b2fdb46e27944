import { act, fireEvent } from '@testing-library/react-native';
import { aPackaging, draftOf, issue } from '@vanround/dev/testing';
import { openApp, screen, see, seeNo, tap, typeInto } from '@vanround/dev/testing/screens';

import { startGoodsReceipt } from '@/data/drafts/startGoodsReceipt';
import { readVanStock } from '@/data/stock/reads';

import { ItemRow } from '../components/ItemRow';
import { openDraft, openShop } from './openDraft';

const openEmpty = (type, shop = null) =>
  openDraft({ type, customerId: undefined, lines: {} }, shop);

async function count(name, counted) {
  await tap(`Count ${name}`);
  await typeInto('Counted', counted);
  await tap('Save');
  await seeNo('Save');
}

describe('a count of the whole van', () => {
  async function openCount() {
    const day = await openEmpty('stockCount');
    await tap('Count the whole van');
    await see('0 of 3');
    return day;
  }

  test.each([
    ['8', '2 short'],
    ['11', '1 over'],
    ['0', '10 short'],
  ])('shows %s of an expected 10 as "%s"', async (counted, difference) => {
    await openCount();

    await count('Coffee', counted);

    expect(await see(difference)).toBeVisible();
  });

  test('can be narrowed to what is still uncounted', async () => {
    await openCount();
    await tap('Same as expected: Coffee');

    await tap('Uncounted 2');

    expect(screen.queryByText('Coffee')).toBeNull();
  });

  test('keeps a line in place under that filter once it is counted', async () => {
    await openCount();
    await tap('Uncounted 3');

    await tap('Same as expected: Coffee');
    await see('Uncounted 2');

    expect(screen.getByText('Coffee')).toBeVisible();
  });

  test('shows its differences before it is registered', async () => {
    await openCount();
    await count('Coffee', '8');

    await tap('Register');
    await see('Review the count');

    expect(await see('2 short')).toBeVisible();
  });

  test('is reviewed even if Register is tapped before the first count is drawn', async () => {
    await openCount();
    const same = screen.getByLabelText('Same as expected: Coffee');
    const register = screen.getByLabelText('Register');

    await act(async () => {
      fireEvent.press(same);
      fireEvent.press(register);
    });

    expect(await see('Review the count')).toBeVisible();
  });

  test('says so when the van is empty', async () => {
    await openEmpty('stockCount', await openShop({ stock: [] }));

    await tap('Count the whole van');

    expect(await see('The van holds nothing more to list')).toBeVisible();
  });

  test('with nothing counted says so', async () => {
    await openCount();

    await tap('Register');

    expect(await see('Count at least one product')).toBeVisible();
  });

  test('sets what was counted and leaves the rest', async () => {
    const { phone } = await openCount();
    await count('Coffee', '8');

    await tap('Register');
    await tap('Register count');
    await see(/^CNT\//);

    const stock = await readVanStock(phone.store.db, ['coffee', 'tea']);
    expect(Object.fromEntries(stock)).toEqual({ coffee: '8', tea: '10' });
  });

  test('redraws only the line that changed', async () => {
    await openCount();
    // A row that is drawn again gets a new props object.
    const rowProps = () => screen.UNSAFE_getAllByType(ItemRow).map((row) => row.props);
    const before = rowProps();

    await tap('Same as expected: Coffee');
    await see('1 of 3');

    const redrawn = rowProps().filter((props) => !before.includes(props));
    expect(redrawn.map((props) => props.name)).toEqual(['Coffee']);
  });
});

describe('a count made product by product', () => {
  test('says in its review how much of the van it leaves out', async () => {
    await openEmpty('stockCount');
    await tap('Add product');
    await tap('Add Tea');
    await count('Tea', '10');
    await tap('Done');

    await tap('Register');

    expect(await see('2 products not counted')).toBeVisible();
  });

  test('asks again for a product that was sold after it was counted', async () => {
    const { phone } = await openShop();
    const id = await draftOf(phone, { type: 'stockCount', lines: { coffee: '9' } });
    await issue(phone, { customerId: 'larder', lines: { coffee: '1' } });

    await openApp(phone, `/documents/${id}/edit`);

    expect(await see('Count again')).toBeVisible();
  });
});

describe('moving goods', () => {
  test('shows no customer, prices or payment', async () => {
    await openDraft({ type: 'goodsIssue', customerId: undefined });
    await see('Coffee');

    expect(screen.queryByText(/Customer|Payment|€/)).toBeNull();
  });

  test('takes packaging as well', async () => {
    await openEmpty('goodsIssue', await openShop({ packagings: [aPackaging()] }));
    await tap('Add product');

    await tap('Add Crate');

    expect(await see('1 line')).toBeVisible();
  });

  test('a requirement names the warehouse to load from', async () => {
    const warehouses = [
      { id: 'depot', name: 'Depot' },
      { id: 'cold', name: 'Cold store' },
    ];
    await openEmpty('requirement', await openShop({ warehouses }));

    await tap('From: Choose');
    await tap('Cold store');

    expect(await screen.findByLabelText('From: Cold store')).toBeVisible();
  });

  test('a goods receipt can start from a requirement', async () => {
    const shop = await openShop();
    await issue(shop.phone, { type: 'requirement', lines: { tea: '24' } });
    await openEmpty('goodsReceipt', shop);

    await tap('Start from a requirement');
    await tap(/^REQ\//);

    expect(await screen.findByLabelText('Quantity of Tea: 24')).toBeVisible();
  });
});

test('a requirement that has been received says where, and cannot be received again', async () => {
  const { phone } = await openShop();
  const requirement = await issue(phone, { type: 'requirement', lines: { coffee: '24' } });
  const receipt = await issue(phone, await startGoodsReceipt(phone.store, requirement.id));

  await openApp(phone, `/documents/${requirement.id}`);

  await see(`Received in ${receipt.number}`);
  await seeNo('Load goods');
});

test('a registered count lists what differs before what matches', async () => {
  const { phone } = await openShop();
  const count = await issue(phone, { type: 'stockCount', lines: { coffee: '10', tea: '8' } });

  await openApp(phone, `/documents/${count.id}`);

  const [first] = await screen.findAllByText(/^(Matches|2 short)$/);
  expect(first).toHaveTextContent('2 short');
});
