import { describe, expect, it } from 'vitest';

import { groupDocuments, salesLessReturns } from '../dayReport';
import { settlementListOf } from '../settlementList';

describe('the settlement list for 5 and 6 January, with 200.00 on hand on the 7th', () => {
  const period = { from: '2027-01-05', to: '2027-01-06' };
  const lines = [
    { issueDate: '2027-01-05', direction: 'in', amount: '100.00', customerId: 'deli' },
    { issueDate: '2027-01-06', direction: 'out', amount: '45.00', customerId: null },
    { issueDate: '2027-01-07', direction: 'in', amount: '25.00', customerId: 'deli' },
  ];

  it('works the opening and closing cash back from today', () => {
    expect(settlementListOf({ ...period, customerId: null }, lines, '200.00')).toMatchObject({
      openingCash: '120.00',
      cashIn: '100.00',
      cashOut: '45.00',
      closingCash: '175.00',
    });
  });

  it('for one customer still adds up to the closing cash', () => {
    expect(settlementListOf({ ...period, customerId: 'deli' }, lines, '200.00')).toMatchObject({
      lines: [lines[0]],
      cashOut: '0.00',
      withOthers: '-45.00',
      closingCash: '175.00',
    });
  });
});

describe('the day’s documents', () => {
  const aDocument = (fields) => ({
    type: 'invoice',
    state: 'sent',
    paymentMethod: 'cash',
    totalGross: '10.00',
    ...fields,
  });

  it('are grouped by type and payment method', () => {
    const documents = [{ type: 'receipt' }, {}, { paymentMethod: 'credit' }, {}].map(aDocument);

    expect(groupDocuments(documents)).toEqual([
      { type: 'invoice', paymentMethod: 'cash', count: 2, totalGross: '20.00' },
      { type: 'invoice', paymentMethod: 'credit', count: 1, totalGross: '10.00' },
      { type: 'receipt', paymentMethod: 'cash', count: 1, totalGross: '10.00' },
    ]);
  });

  it('leave out what was rejected', () => {
    expect(groupDocuments([aDocument({ state: 'rejected' })])).toEqual([]);
  });

  it('add up to sales less returns, without orders', () => {
    const documents = [{}, { type: 'order' }, { type: 'return', totalGross: '4.00' }].map(
      aDocument,
    );

    expect(salesLessReturns(groupDocuments(documents))).toBe('6.00');
  });
});
