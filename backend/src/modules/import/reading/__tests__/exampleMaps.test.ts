import { fileURLToPath } from 'node:url';

import { expect, test } from 'vitest';

import { customers } from '../../sets/plainSets';
import { products } from '../../sets/products';
import { readRecords } from '../readRecords';
import { fileWith } from './sampleFiles';

const MAPS = new URL('../../../../../../docs/maps/', import.meta.url);

async function readWith(map, { fields }, lines) {
  const mapPath = fileURLToPath(new URL(map, MAPS));
  const { records } = await readRecords(fileWith(lines.join('\n')), fields, { mapPath });
  return records.map((record) => record.values);
}

test('the map for Odoo contacts joins the parts of an address', async () => {
  const values = await readWith('odoo-customers.json', customers, [
    'name,zip,city,street,street2,vat',
    'Corner Larder,H91,Northquay,14 Bridge Street,,IE4821937T',
  ]);

  expect(values).toMatchObject([
    { id: 'Corner Larder', address: '14 Bridge Street, Northquay, H91', taxId: 'IE4821937T' },
  ]);
});

test('the map for Odoo products supplies the VAT rate', async () => {
  const values = await readWith('odoo-products.json', products, [
    'External ID,Name,Internal Reference,Sales Price,Cost',
    'p1,Ground coffee,COF-101,10.25,7.15',
  ]);

  expect(values).toMatchObject([
    { id: 'p1', sku: 'COF-101', netPrice: '10.25', costPrice: '7.15', vatRate: '23' },
  ]);
});

test('the map for ERPNext customers skips the notes around the header', async () => {
  const values = await readWith('erpnext-customers.json', customers, [
    ...Array(13).fill('A note'),
    'Column Labels,ID,Customer Name,Credit Days',
    ...Array(5).fill('About the column,text,text,0'),
    ',,Corner Larder,30',
  ]);

  expect(values).toEqual([{ id: 'Corner Larder', name: 'Corner Larder', paymentDays: 30 }]);
});
