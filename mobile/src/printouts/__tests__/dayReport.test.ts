import { settlementListOf } from '@vanround/domain';

import { dayPrintout } from '../reports/dayPrintout';
import { onPaper, wordsOf } from './samples';

const day = '2027-01-07';
const report = {
  day,
  tasks: [],
  documents: [
    { type: 'order', state: 'sent', paymentMethod: 'cash', totalGross: '99.00' },
    { type: 'invoice', state: 'sent', paymentMethod: 'cash', totalGross: '10.00' },
    { type: 'return', state: 'sent', paymentMethod: 'cash', totalGross: '4.00' },
  ],
  notFiscalised: [],
  cash: settlementListOf({ from: day, to: day, customerId: null }, [], '0.00'),
};

test('the rows under Sales add up to their total', () => {
  expect(wordsOf(dayPrintout(onPaper(), report))).toContain(
    'Sales Type Count Gross Invoice · Cash 1 €10.00 Return note · Cash 1 -€4.00 Sales less returns €6.00',
  );
});

test('an order is listed apart from the sales', () => {
  expect(wordsOf(dayPrintout(onPaper(), report))).toContain(
    'Other documents Type Count Gross Order 1 €99.00',
  );
});
