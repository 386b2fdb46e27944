import {
  aCustomer,
  aProduct,
  inVan,
  issue,
  pairFiscalPrinter,
  register,
  startDay,
} from '@vanround/dev/testing';
import {
  openApp,
  phonePrinter,
  previewedPage,
  see,
  seeNo,
  tap,
  typeInto,
} from '@vanround/dev/testing/screens';

import { copyToDraft } from '@/data/drafts/copyToDraft';

async function sell(type) {
  const day = await startDay({
    customers: [aCustomer({ id: 'larder' })],
    products: [aProduct({ id: 'coffee' })],
    stock: inVan({ coffee: '10' }),
  });
  const sale = await issue(day.phone, {
    type,
    customerId: 'larder',
    paymentMethod: 'cash',
    lines: { coffee: '1' },
  });
  return { ...day, sale };
}

describe('an invoice', () => {
  async function preview() {
    const { phone, sale } = await sell('invoice');
    await openApp(phone, `/print/document/${sale.id}`);
    return sale;
  }

  test('is printed as it is shown', async () => {
    await preview();

    await tap('Print');

    expect(phonePrinter.print).toHaveBeenCalledWith(
      expect.objectContaining({ html: await previewedPage() }),
      null,
    );
  });

  test('is shared on the paper that the rep chose', async () => {
    await preview();

    await tap('80 mm roll');
    await tap('Share as PDF');

    expect(phonePrinter.sharePdf).toHaveBeenCalledWith(expect.objectContaining({ paper: 'roll' }));
  });

  test('says why it could not be printed', async () => {
    await preview();
    phonePrinter.print.mockRejectedValueOnce(new Error('The printer is offline'));

    await tap('Print');

    await see('The printer is offline');
  });

  test('cannot be fiscalised', async () => {
    await preview();

    await see('Share as PDF');
    await seeNo('Fiscalise');
  });
});

test('a cash receipt has a print preview', async () => {
  const { phone } = await startDay();
  await openApp(phone, '/cash/receipt');
  await typeInto('Amount', '5');
  await tap('One-off payer');
  await typeInto('Payer’s name', 'Market stall 12');
  await tap('Receive €5.00');

  await tap('Print preview');

  expect(await previewedPage()).toContain('Market stall 12');
});

describe('a receipt', () => {
  async function preview() {
    const day = await sell('receipt');
    const printer = await pairFiscalPrinter(day.phone);
    await openApp(day.phone, `/print/document/${day.sale.id}`);
    return { ...day, printer };
  }

  test('is marked in the list until it is fiscalised', async () => {
    const { phone } = await sell('receipt');

    await openApp(phone, '/documents');

    await see('To fiscalise');
  });

  test('points to Settings when no fiscal printer is paired', async () => {
    const { phone, sale } = await sell('receipt');
    await openApp(phone, `/print/document/${sale.id}`);

    await tap('Fiscalise');

    await see('No fiscal printer is paired');
  });

  test('is fiscalised by Retry once the printer is back on', async () => {
    const { printer } = await preview();
    printer.switchOff();
    await tap('Fiscalise');
    await see('Not fiscalised');
    printer.switchOn();

    await tap('Retry');

    await see('Fiscalised');
    await seeNo('Fiscalise');
  });

  test.each([
    ['Yes, it printed', 0],
    ['No, it didn’t', 1],
  ])(
    'with an unknown outcome and the answer "%s" is printed %i more times',
    async (answer, times) => {
      const { printer } = await preview();
      printer.dropNextRequest('confirm');
      await tap('Fiscalise');
      await see('Not confirmed yet');
      printer.forgetRequests();
      await tap('Retry');

      await tap(answer);

      await see('Fiscalised');
      expect(printer.receipts).toHaveLength(times);
    },
  );

  test('that may have printed before a restart is checked, and not printed again', async () => {
    const { phone, sale, printer } = await preview();
    printer.loseNextReply('confirm');
    await tap('Fiscalise');
    await see('Retry');
    await openApp(phone, `/print/document/${sale.id}`);
    await see('It may have printed');

    await tap('Check printer');

    await see('Fiscalised');
    expect(printer.receipts).toHaveLength(1);
  });

  test('that replaces a fiscalised one can be covered by it', async () => {
    const { phone, office, sale, printer } = await preview();
    await tap('Fiscalise');
    await see('Fiscalised');
    await phone.syncNow();
    const [sent] = await office.readFeed();
    await office.reject(sent.id, 'Wrong customer');
    await phone.syncNow();
    const copyId = await copyToDraft(phone.store, sale.id);
    await register(phone, copyId);
    await openApp(phone, `/print/document/${copyId}`);

    await tap('Fiscalise');
    await tap('The earlier fiscal receipt covers it');

    await see('Fiscalised');
    expect(printer.receipts).toHaveLength(1);
  });
});
