import { findRepeats, itemFrom, withoutBadRows, type ImportSet, type Row } from './importSet';

const keyOf = ({ values }: Row) => [values.productId, values.warehouseId];

export const stock: ImportSet = {
  fields: {
    productId: { kind: 'id', required: true },
    warehouseId: { kind: 'id', required: true },
    qty: { kind: 'number', required: true },
  },
  figureField: 'qty',
  assemble(rows) {
    const problems = findRepeats(rows, keyOf, 'productId', 'Add the two up in one row');
    const items = withoutBadRows(rows, problems).map(itemFrom);
    return { batches: [{ set: 'stock', label: 'Stock levels', items }], problems };
  },
};
