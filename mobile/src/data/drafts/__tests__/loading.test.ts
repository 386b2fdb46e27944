import { draftOf, issue, register } from '@vanround/dev/testing';

import { readLinkedDocuments, readOpenRequirements } from '@/data/documents/lists';

import { startGoodsReceipt } from '../startGoodsReceipt';
import { freeWithThreeCoffees, startSelling } from './shop';

const REQUIREMENT = { type: 'requirement', lines: { coffee: '24' } };

async function startWithDepots(...ids) {
  const { phone, office } = await startSelling();
  await office.push(
    'warehouses',
    ids.map((id) => ({ id, name: id })),
  );
  await phone.syncNow();
  return phone;
}

describe('a requirement', () => {
  test('asks the only other warehouse, for tomorrow', async () => {
    const phone = await startWithDepots('depot');

    expect(await issue(phone, REQUIREMENT)).toMatchObject({
      otherWarehouseId: 'depot',
      deliveryDate: '2027-01-08',
    });
  });

  test('needs a choice among several warehouses', async () => {
    const phone = await startWithDepots('north', 'south');

    expect(await register(phone, await draftOf(phone, REQUIREMENT))).toMatchObject({
      refusal: 'warehouse',
    });
  });

  test('asks the warehouse that was chosen last time', async () => {
    const phone = await startWithDepots('north', 'south');
    await issue(phone, { ...REQUIREMENT, otherWarehouseId: 'south' });

    expect(await issue(phone, REQUIREMENT)).toMatchObject({ otherWarehouseId: 'south' });
  });

  test('has one draft receipt, however often it is started', async () => {
    const phone = await startWithDepots('depot');
    const { id } = await issue(phone, REQUIREMENT);

    const first = await startGoodsReceipt(phone.store, id);

    expect(await startGoodsReceipt(phone.store, id)).toBe(first);
  });

  test('that has been received leads to its receipt, and is no longer offered', async () => {
    const phone = await startWithDepots('depot');
    const { id } = await issue(phone, REQUIREMENT);
    const waiting = await issue(phone, REQUIREMENT);

    const receipt = await issue(phone, await startGoodsReceipt(phone.store, id));

    expect(await readLinkedDocuments(phone.db, id)).toMatchObject([{ id: receipt.id }]);
    expect(await readOpenRequirements(phone.db, 10)).toMatchObject([{ id: waiting.id }]);
  });

  test('is no longer offered once the van is loaded by hand on its day', async () => {
    const phone = await startWithDepots('depot');
    await issue(phone, { ...REQUIREMENT, deliveryDate: '2027-01-07' });
    const forTomorrow = await issue(phone, REQUIREMENT);
    phone.clock.advance(60_000);

    await issue(phone, { type: 'goodsReceipt', lines: { coffee: '24' } });

    expect(await readOpenRequirements(phone.db, 10)).toMatchObject([{ id: forTomorrow.id }]);
  });

  test('fills in a goods receipt', async () => {
    const phone = await startWithDepots('depot');
    const requirement = await issue(phone, REQUIREMENT);

    const receipt = await issue(phone, await startGoodsReceipt(phone.store, requirement.id));

    expect(receipt).toMatchObject({
      type: 'goodsReceipt',
      otherWarehouseId: 'depot',
      lines: [{ productId: 'coffee', qty: '24' }],
    });
  });
});

test('a stock document has no prices and no free goods', async () => {
  const { phone } = await startSelling({ promotions: [freeWithThreeCoffees('tea')] });

  const receipt = await issue(phone, { type: 'goodsReceipt', lines: { coffee: '3' } });

  expect(receipt).toMatchObject({ totalGross: '0.00', lines: [{ unitNet: '0.00' }] });
});

test('a goods issue is checked against the van’s stock', async () => {
  const { phone } = await startSelling();

  const id = await draftOf(phone, { type: 'goodsIssue', lines: { coffee: '11' } });

  expect(await register(phone, id)).toMatchObject({ shortages: [{ short: '1' }] });
});
