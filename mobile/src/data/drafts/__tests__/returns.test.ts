import { draftOf, issue, register } from '@vanround/dev/testing';
import { totalsOf } from '@vanround/domain';

import { readCustomer } from '@/data/customers/reads';
import { readReturnable } from '@/data/documents/reads';

import { addProduct } from '../addProduct';
import { changeHeader } from '../changeHeader';
import { changeLine } from '../changeLine';
import { copyToDraft } from '../copyToDraft';
import { startReturn } from '../startReturn';
import {
  changeAtOffice,
  COFFEE,
  coffees,
  firstLineId,
  freeWithThreeCoffees,
  priced,
  rejectAtOffice,
  startSelling,
  TEA,
} from './shop';

async function draftReturnOf(phone, sale, qty) {
  const id = await startReturn(phone.store, sale.id);
  await changeLine(phone.store, { lineId: await firstLineId(phone, id), qty });
  return id;
}

describe('a return from a sale', () => {
  test('refunds the price that was paid', async () => {
    const day = await startSelling({ products: [{ ...COFFEE, netPrice: '1000.00' }, TEA] });
    const { phone } = day;
    const saleId = await draftOf(phone, coffees('1'));
    await changeLine(phone.store, { lineId: await firstLineId(phone, saleId), discountPct: '10' });
    const sale = await issue(phone, saleId);
    await changeAtOffice(day, 'products', { ...COFFEE, netPrice: '1100.00' });

    const returned = await issue(phone, await startReturn(phone.store, saleId));

    expect(returned).toMatchObject({ totalNet: '900.00', correctsNumber: sale.number });
  });

  test('in steps refunds exactly the original total', async () => {
    const { phone } = await startSelling({ products: [{ ...COFFEE, netPrice: '0.3333' }, TEA] });
    const sale = await issue(phone, coffees('3'));

    const lines = [];
    for (const qty of ['1', '1', '1']) {
      lines.push(...(await issue(phone, await draftReturnOf(phone, sale, qty))).lines);
    }

    expect(totalsOf(lines)).toEqual(totalsOf(sale.lines));
  });

  test('takes no more than has not been returned yet', async () => {
    const { phone } = await startSelling();
    const sale = await issue(phone, coffees('3'));
    await issue(phone, await draftReturnOf(phone, sale, '2'));
    const draftId = await startReturn(phone.store, sale.id);

    const result = await addProduct(phone.store, { draftId, productId: 'coffee' });

    expect(result.message).toBe('The original document allows up to 1');
  });

  test('is refused when another draft has returned the same goods', async () => {
    const { phone } = await startSelling();
    const sale = await issue(phone, coffees('1'));
    const first = await startReturn(phone.store, sale.id);
    const second = await startReturn(phone.store, sale.id);
    await issue(phone, first);

    expect(await register(phone, second)).toMatchObject({ refusal: 'tooMuchReturned' });
  });

  test('takes the whole of a weighed line that is under a kilo', async () => {
    const { phone } = await startSelling({ products: [{ ...COFFEE, weighted: true }, TEA] });
    const draftId = await startReturn(phone.store, (await issue(phone, coffees('0.35'))).id, []);

    const { line } = await addProduct(phone.store, { draftId, productId: 'coffee' });

    expect(line.qty).toBe('0.35');
  });

  test('takes no product that was not sold', async () => {
    const { phone } = await startSelling();
    const draftId = await startReturn(phone.store, (await issue(phone, coffees('1'))).id);

    const result = await addProduct(phone.store, { draftId, productId: 'tea' });

    expect(result).toMatchObject({ refusal: 'notOnSale' });
  });

  test('takes the free unit, for nothing, once the paid ones are on it', async () => {
    const { phone } = await startSelling({ promotions: [freeWithThreeCoffees('coffee')] });
    const sale = await issue(phone, coffees('3'));
    const draftId = await startReturn(phone.store, sale.id, [sale.lines[0].id]);

    await addProduct(phone.store, { draftId, productId: 'coffee' });

    expect((await priced(phone, draftId)).lines).toMatchObject([
      { qty: '3', lineNet: '30.00' },
      { qty: '1', lineNet: '0.00' },
    ]);
  });

  test('that the office rejects leaves the goods returnable', async () => {
    const day = await startSelling();
    const sale = await issue(day.phone, coffees('1'));

    await rejectAtOffice(day, await issue(day.phone, await startReturn(day.phone.store, sale.id)));

    expect(await readReturnable(day.phone.db, sale.id)).toHaveLength(1);
  });

  test('still counts after the sale is rejected and replaced by a copy', async () => {
    const day = await startSelling();
    const { phone } = day;
    const sale = await issue(phone, coffees('3'));
    await issue(phone, await draftReturnOf(phone, sale, '1'));
    await rejectAtOffice(day, sale);
    const copy = await issue(phone, await copyToDraft(phone.store, sale.id));

    const rest = await priced(phone, await startReturn(phone.store, copy.id));

    expect(rest.lines).toMatchObject([{ maxQty: '2' }]);
  });

  test('is refused once the sale has been rejected', async () => {
    const day = await startSelling();
    const sale = await issue(day.phone, coffees('1'));
    const id = await startReturn(day.phone.store, sale.id);

    await rejectAtOffice(day, sale);

    expect(await register(day.phone, id)).toMatchObject({ refusal: 'saleRejected' });
  });
});

describe('a return from a sale that is still unpaid', () => {
  async function draftReturnOfOne() {
    const { phone } = await startSelling();
    const sale = await issue(phone, coffees('3', { paymentMethod: 'credit' }));
    return { phone, id: await draftReturnOf(phone, sale, '1') };
  }

  test('lowers the debt', async () => {
    const { phone, id } = await draftReturnOfOne();

    await issue(phone, id);

    expect(await readCustomer(phone.db, 'deli')).toMatchObject({
      balance: '24.60',
      openItems: [{ amount: '24.60' }],
    });
  });

  test('is not paid in cash', async () => {
    const { phone, id } = await draftReturnOfOne();

    await changeHeader(phone.store, id, { paymentMethod: 'cash' });

    expect(await register(phone, id)).toMatchObject({ refusal: 'saleUnpaid' });
  });
});

describe('a return with no original', () => {
  test('is credited at today’s price, without the PIN', async () => {
    const { phone } = await startSelling();

    const returned = await issue(phone, coffees('2', { type: 'return', paymentMethod: 'credit' }));

    expect(returned.totalNet).toBe('20.00');
  });

  test('needs the PIN to be paid in cash', async () => {
    const { phone } = await startSelling();
    await issue(phone, coffees('2'));

    const { requests } = await register(
      phone,
      await draftOf(phone, coffees('2', { type: 'return' })),
    );

    expect(requests).toMatchObject([{ kind: 'cashRefund' }]);
  });

  test('cannot pay out more than the cash on hand', async () => {
    const { phone } = await startSelling();
    await issue(phone, coffees('1'));

    const result = await register(phone, await draftOf(phone, coffees('2', { type: 'return' })));

    expect(result).toMatchObject({ refusal: 'notEnoughCash' });
  });
});
