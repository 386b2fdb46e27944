import { aProduct, inVan, issue, startDay, startFiscalPrinter } from '@vanround/dev/testing';

import { readDocument } from '@/data/documents/reads';
import { createNovitusPrinter } from '@/devices/novitus/novitusPrinter';

import { fiscaliseReceipt } from '../fiscaliseReceipt';

export const FISCALISED = { kind: 'fiscalised' };
export const failedWith = (text) => ({ kind: 'failed', message: expect.stringContaining(text) });

export async function startWithPrinter(data) {
  const { phone, office } = await startDay({
    products: [aProduct({ id: 'coffee' })],
    stock: inVan({ coffee: '10' }),
    ...data,
  });
  const printer = await startFiscalPrinter(phone);
  const pairing = { address: printer.url, vatLetters: { 23: 'A', 8: 'B' } };
  let driver;

  async function launchApp() {
    const { engine, devices } = phone.launch();
    driver = createNovitusPrinter(devices);
    await engine.start();
  }

  await launchApp();
  return {
    phone,
    office,
    printer,
    launchApp,
    sell: (outline) => issue(phone, { type: 'receipt', lines: { coffee: '1' }, ...outline }),
    fiscalise: ({ id }, options) =>
      fiscaliseReceipt(phone.store, driver, { documentId: id, pairing, ...options }),
    isFiscalised: async ({ id }) => (await readDocument(phone.db, id)).fiscalised,
  };
}

export async function startWithReceipt() {
  const day = await startWithPrinter();
  const receipt = await day.sell();
  await day.phone.sync.whenIdle();
  return { ...day, receipt };
}
