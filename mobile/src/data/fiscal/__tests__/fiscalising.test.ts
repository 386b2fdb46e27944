import {
  aCustomer,
  aProduct,
  aPromotion,
  aRebateRule,
  draftOf,
  inVan,
  issue,
  register,
} from '@vanround/dev/testing';

import { copyToDraft } from '@/data/drafts/copyToDraft';
import { readOutbox } from '@/data/outbox/reads';

import { markPrinted } from '../records';
import { failedWith, FISCALISED, startWithPrinter, startWithReceipt } from './withPrinter';

test('the office hears of it although the receipt was sent earlier', async () => {
  const { phone, office, receipt, fiscalise } = await startWithReceipt();

  await fiscalise(receipt);
  await phone.sync.whenIdle();

  expect((await office.readFeed()).map((item) => item.kind)).toEqual(['document', 'fiscalisation']);
});

test.each(['gross', 'net'])(
  'the fiscal total is the gross total to the cent in %s mode',
  async (priceMode) => {
    const { printer, sell, fiscalise } = await startWithPrinter({
      customers: [aCustomer({ id: 'shop', rebateGroupId: 'shops', taxId: '526-10-40-828' })],
      products: [
        aProduct({ id: 'rebated', netPrice: '0.99' }),
        aProduct({ id: 'roundsUp', netPrice: '0.9856', name: 'Ż'.repeat(200), unit: 'bottle' }),
        aProduct({ id: 'weighed', netPrice: '14.4449', vatRate: '8', weighted: true }),
      ],
      'rebate-rules': [aRebateRule({ rebateGroupId: 'shops', productId: 'rebated', percent: '5' })],
      promotions: [
        aPromotion({
          requiredItems: [{ productId: 'rebated', qty: '3' }],
          rewardType: 'freeItem',
          rewardValue: '1',
        }),
      ],
      stock: inVan({ rebated: '10', roundsUp: '10', weighed: '10' }),
    });
    const lines = { rebated: '7', roundsUp: '10', weighed: '1.257' };
    const receipt = await sell({ customerId: 'shop', paymentMethod: 'cash', priceMode, lines });

    await fiscalise(receipt);

    expect(printer.receipts).toMatchObject([{ total: Math.round(receipt.totalGross * 100) }]);
  },
);

test('a pull does not clear a fiscalisation that the server has yet to hear of', async () => {
  const { phone, receipt, fiscalise, isFiscalised } = await startWithReceipt();
  phone.network.dropRequest('POST /documents');
  await fiscalise(receipt);

  await phone.sync.retrySet('documents');

  expect(await isFiscalised(receipt)).toBe(true);
});

test('a VAT rate without a letter is named', async () => {
  const { printer, receipt, fiscalise } = await startWithReceipt();

  const outcome = await fiscalise(receipt, { pairing: { address: printer.url, vatLetters: {} } });

  expect(outcome).toEqual(failedWith('23% VAT has no letter'));
});

describe('a receipt that a 422 rejects', () => {
  async function reject({ fiscalisedFirst }) {
    const day = await startWithPrinter();
    await day.phone.sync.whenIdle();
    day.phone.network.dropRequest('POST /documents');
    const receipt = await day.sell();
    if (fiscalisedFirst) await day.fiscalise(receipt);

    const body = { code: 'refused', reason: 'Not this one' };
    day.phone.network.answerWith('POST /documents', { status: 422, body });
    await day.phone.syncNow();
    return { ...day, receipt };
  }

  test('cannot be fiscalised', async () => {
    const { receipt, fiscalise } = await reject({ fiscalisedFirst: false });

    expect(await fiscalise(receipt)).toEqual(failedWith('Only a registered receipt'));
  });

  test('takes its unsent fiscalisation out of the outbox', async () => {
    const { phone } = await reject({ fiscalisedFirst: true });

    expect(await readOutbox(phone.db)).toEqual([]);
  });

  test('makes its copy ask before being fiscalised again', async () => {
    const { phone, receipt, fiscalise } = await reject({ fiscalisedFirst: true });
    const copy = await issue(phone, await copyToDraft(phone.store, receipt.id));

    expect(await fiscalise(copy)).toMatchObject({
      kind: 'copyOfFiscalised',
      number: receipt.number,
    });
    expect(await fiscalise(copy, { evenIfCopy: true })).toEqual(FISCALISED);
  });

  test('can cover its copy, of which the office hears once', async () => {
    const { phone, receipt } = await reject({ fiscalisedFirst: true });
    const copy = await issue(phone, await copyToDraft(phone.store, receipt.id));
    await phone.sync.whenIdle();
    phone.network.goOffline();

    await markPrinted(phone.store, copy.id);
    await markPrinted(phone.store, copy.id);

    expect(await readOutbox(phone.db)).toMatchObject([
      { entity: 'fiscalisation', entityId: copy.id },
    ]);
  });
});

test('a receipt with more lines than the printer takes is not registered', async () => {
  const products = Array.from({ length: 256 }, () => aProduct());
  const lines = Object.fromEntries(products.map(({ id }) => [id, '1']));
  const { phone } = await startWithPrinter({ products, stock: inVan(lines) });

  const result = await register(phone, await draftOf(phone, { type: 'receipt', lines }));

  expect(result).toMatchObject({ refusal: 'tooLongToFiscalise' });
});
