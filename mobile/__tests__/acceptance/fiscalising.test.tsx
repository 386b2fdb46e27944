import { aProduct, inVan, issue, pairFiscalPrinter, startDay } from '@vanround/dev/testing';
import { openApp, screen, see, tap } from '@vanround/dev/testing/screens';

import { readDocument } from '@/data/documents/reads';

test('Acceptance check 9: with the fiscal printer off, a receipt stays unfiscalised and offers Retry', async () => {
  const { phone } = await startDay({
    products: [aProduct({ id: 'coffee' })],
    stock: inVan({ coffee: '10' }),
  });
  const printer = await pairFiscalPrinter(phone);
  const { id } = await issue(phone, { type: 'receipt', lines: { coffee: '1' } });
  await openApp(phone, `/print/document/${id}`);
  printer.switchOff();

  await tap('Fiscalise');

  expect(await see(/Check that it is switched on/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  expect(await readDocument(phone.db, id)).toMatchObject({ fiscalised: false });
});
