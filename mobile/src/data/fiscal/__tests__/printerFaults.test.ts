import { markNotPrinted, markPrinted } from '../records';
import { failedWith, FISCALISED, startWithReceipt } from './withPrinter';

describe('a receipt prints once', () => {
  test('when it is fiscalised twice at once, and again later', async () => {
    const { printer, receipt, fiscalise } = await startWithReceipt();

    await Promise.all([fiscalise(receipt), fiscalise(receipt)]);
    await fiscalise(receipt);

    expect(printer.receipts).toHaveLength(1);
  });

  test.each([
    ['switched off', 'switchOff', 'switchOn', 'Check that it is switched on'],
    ['out of paper', 'runOutOfPaper', 'loadPaper', 'No paper'],
  ])('on Retry after the printer was %s', async (_, spoil, mend, advice) => {
    const { printer, receipt, fiscalise, isFiscalised } = await startWithReceipt();
    printer[spoil]();
    expect(await fiscalise(receipt)).toEqual(failedWith(advice));
    expect(await isFiscalised(receipt)).toBe(false);

    printer[mend]();

    expect(await fiscalise(receipt)).toEqual(FISCALISED);
    expect(printer.receipts).toHaveLength(1);
  });

  test('when the paper ends as it is confirmed, and it later prints by itself', async () => {
    const { phone, printer, receipt, fiscalise } = await startWithReceipt();
    const confirmation = phone.network.hold('PUT /api/v1/receipt');
    const attempt = fiscalise(receipt);
    await confirmation.reached;
    printer.runOutOfPaper();
    confirmation.release();
    await attempt;

    printer.loadPaper();

    expect(await fiscalise(receipt)).toEqual(FISCALISED);
    expect(printer.receipts).toHaveLength(1);
  });

  test.each(['token', 'send', 'check', 'confirm'])(
    'on Retry after the reply to "%s" was lost',
    async (step) => {
      const { printer, receipt, fiscalise } = await startWithReceipt();
      printer.loseNextReply(step);
      expect(await fiscalise(receipt)).toEqual(failedWith('No answer'));

      expect(await fiscalise(receipt)).toEqual(FISCALISED);
      expect(printer.receipts).toHaveLength(1);
    },
  );

  test.each([
    ['sending it', ['POST']],
    ['confirming it', ['PUT']],
    ['hearing that it printed', ['PUT', 'GET']],
  ])('when the app is killed just before %s', async (_, methods) => {
    const { phone, printer, receipt, fiscalise, launchApp } = await startWithReceipt();
    void fiscalise(receipt);
    let held;
    for (const method of methods) {
      held?.release();
      held = phone.network.hold(`${method} /api/v1/receipt`);
      await held.reached;
    }

    await launchApp();

    expect(await fiscalise(receipt)).toEqual(FISCALISED);
    expect(printer.receipts).toHaveLength(1);
  });
});

describe('when the printer has forgotten the request', () => {
  async function loseTheOutcome() {
    const day = await startWithReceipt();
    day.printer.dropNextRequest('confirm');
    await day.fiscalise(day.receipt);
    day.printer.forgetRequests();
    return day;
  }

  test('nothing is printed until the rep has been asked', async () => {
    const { printer, receipt, fiscalise } = await loseTheOutcome();

    expect(await fiscalise(receipt)).toEqual({ kind: 'unknown' });
    expect(printer.receipts).toEqual([]);
  });

  test('"it printed" marks the receipt as fiscalised', async () => {
    const { phone, receipt, isFiscalised } = await loseTheOutcome();

    await markPrinted(phone.store, receipt.id);

    expect(await isFiscalised(receipt)).toBe(true);
  });

  test('"it did not print" lets it be sent afresh', async () => {
    const { phone, receipt, fiscalise } = await loseTheOutcome();

    await markNotPrinted(phone.store, receipt.id);

    expect(await fiscalise(receipt)).toEqual(FISCALISED);
  });
});
