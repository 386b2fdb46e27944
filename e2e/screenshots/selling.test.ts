import { NORTH_REP } from '../../dev/demo/logins';
import { test } from '../support/fixtures';
import { photograph, photographInTheDark } from './photograph';

test('a sale', async ({ page, rep }) => {
  await rep.signIn(NORTH_REP);
  await rep.startSale('Corner Larder', 'Invoice');
  await rep.addProduct('Ground coffee 500 g', 2);
  await rep.addProduct('Apple juice 12 × 330 ml', 3);

  await rep.tap('Add product');
  await photograph(page, 'products');
  await rep.tap('Done');

  await rep.tap('Scan');
  await rep.tap('Scan Weighed, 1.250 kg');
  await photograph(page, 'scanner');
  await rep.tap('Done');
  await photograph(page, 'editor');
  await photographInTheDark(page, 'editor');

  await rep.tap('Register');
  await rep.button('Print').waitFor();
  await rep.text('Invoice registered').waitFor({ state: 'hidden' });
  await photograph(page, 'print-preview');
  await rep.tap('Details');
  await photograph(page, 'document');

  await rep.goHome();
  await rep.tap(/^Documents/);
  await photograph(page, 'documents');
});
