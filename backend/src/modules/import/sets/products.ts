import { barcodeKey } from '@vanround/domain';

import { itemFrom, type CellProblem, type ImportSet, type Row } from './importSet';

function findSharedBarcodes(rows: Row[]): CellProblem[] {
  const firstRows = new Map<string, number>();
  const problems: CellProblem[] = [];
  for (const { row, values } of rows) {
    for (const code of Array.isArray(values.barcodes) ? values.barcodes : []) {
      const firstRow = firstRows.get(barcodeKey(code)) ?? row;
      firstRows.set(barcodeKey(code), firstRow);
      if (firstRow === row) continue;

      const message = `"${code}" is also in row ${firstRow}. Leave it on one product`;
      problems.push({ row, field: 'barcodes', message });
    }
  }
  return problems;
}

export const products: ImportSet = {
  fields: {
    id: { kind: 'id', required: true, unique: true },
    name: { kind: 'text' },
    netPrice: { kind: 'number' },
    vatRate: { kind: 'percent' },
    sku: { kind: 'id', blank: '' },
    barcodes: { kind: 'idList' },
    unit: { kind: 'text', blank: 'pcs' },
    costPrice: { kind: 'number', blank: '0' },
    weighted: { kind: 'yesNo', blank: false },
    scaleCode: { kind: 'id' },
    categoryId: { kind: 'id' },
    packagingId: { kind: 'id' },
  },
  assemble: (rows) => ({
    batches: [{ set: 'products', label: 'Products', items: rows.map(itemFrom) }],
    problems: findSharedBarcodes(rows),
  }),
};
