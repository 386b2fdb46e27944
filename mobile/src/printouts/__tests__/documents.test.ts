import { DOCUMENT_TYPE_NAMES, DOCUMENT_TYPES } from '@vanround/domain';

import { cashEntryPrintout } from '../cashEntryPrintout';
import { documentPrintout, draftPrintout } from '../documents/documentPrintout';
import { PAPER_NAMES } from '../paper';
import { aCashEntry, aDocument, aLine, onPaper, wordsOf } from './samples';

const printed = (values = {}, paper = 'a4') =>
  wordsOf(documentPrintout(onPaper(paper), aDocument(values)));
const onCredit = { paymentMethod: 'credit', dueDate: '2027-02-06' };

describe.each(PAPER_NAMES)('on %s paper', (paper) => {
  test.each(DOCUMENT_TYPE_NAMES)(
    'a document of type %s has its title, number and goods',
    (type) => {
      const { label } = DOCUMENT_TYPES[type];

      expect(printed({ type }, paper)).toMatch(
        new RegExp(`${label} INV/07A/00041 .*Ground coffee`),
      );
    },
  );

  test.each(DOCUMENT_TYPE_NAMES)(
    'nothing typed on a document of type %s becomes markup',
    (type) => {
      const text = '<script>';
      const document = aDocument({
        type,
        number: text,
        note: text,
        state: 'rejected',
        rejectReason: text,
        buyer: { name: text, address: text, taxId: text },
        lines: [aLine({ name: text, sku: text, unit: text, promotionName: text })],
      });

      expect(documentPrintout(onPaper(paper), document).html).not.toContain(text);
    },
  );

  test.each([
    ['the seller', 'Harbour Provisions Ltd Unit 4, Dock Road, Northquay Tax ID IE 6388047V'],
    ['the buyer', 'Corner Larder 14 Bridge Street Tax ID IE 4821937T'],
    ['its dates', 'Issue date 7 Jan 2027 Due date 6 Feb 2027'],
    ['a line’s price and discount', '2 pack €10.00 5% 23% €19.00'],
    ['the total', 'Total €23.37'],
    ['how to pay', 'Pay €23.37 by 6 Feb 2027, quoting INV/07A/00041. Bank account: IE29'],
  ])('an invoice shows %s', (_what, words) => {
    expect(printed(onCredit, paper)).toContain(words);
  });
});

test('an invoice sums net and VAT for each rate', () => {
  const bread = aLine({ vatRate: '0', lineNet: '3.00', lineVat: '0.00', lineGross: '3.00' });

  expect(printed({ lines: [aLine(), bread, aLine()] })).toContain(
    '23% €38.00 €8.74 €46.74 0% €3.00 €0.00 €3.00',
  );
});

test('an invoice asks for less when returns were credited before it', () => {
  expect(printed({ ...onCredit, creditedBefore: '3.37' })).toContain('Pay €20.00');
});

describe('a long invoice on A4', () => {
  function linesUnderEachHeading(name) {
    const lines = Array.from({ length: 120 }, () => aLine({ name }));
    const pages = printed({ lines }).split('Product Qty').slice(1);
    return pages.map((page) => page.split(name).length - 1);
  }

  test('has its heading again before a page can fill', () => {
    expect(Math.max(...linesUnderEachHeading('Tea'))).toBeLessThan(30);
  });

  test('loses no line between pages', () => {
    expect(linesUnderEachHeading('Tea').reduce((all, count) => all + count)).toBe(120);
  });

  test('has the same column widths on every page', () => {
    const lines = [aLine({ name: 'Ground coffee' }), ...Array(120).fill(aLine({ name: 'Tea' }))];
    const { html } = documentPrintout(onPaper(), aDocument({ lines }));

    const widthsByPage = html.match(/(<col [^>]*>)+/g);

    expect(widthsByPage[1]).toBe(widthsByPage[0]);
  });

  test('has fewer lines to a page when their names wrap', () => {
    const longName = 'Żurek staropolski na zakwasie z białą kiełbasą, słoik 680 ml';

    expect(Math.max(...linesUnderEachHeading(longName))).toBeLessThan(20);
  });
});

test('a return names its original', () => {
  expect(printed({ type: 'return', correctsNumber: 'INV/07A/00029' })).toContain(
    'Original document INV/07A/00029',
  );
});

test('a draft is marked', () => {
  expect(wordsOf(draftPrintout(onPaper(), aDocument(), '2027-01-07'))).toContain(
    'Draft Not registered',
  );
});

test('a rejected document is marked, with the reason', () => {
  expect(printed({ state: 'rejected', rejectReason: 'On hold' })).toContain('Rejected On hold');
});

test('a rejected invoice doesn’t ask to be paid', () => {
  expect(printed({ ...onCredit, state: 'rejected' })).not.toContain('How to pay');
});

test('a goods issue goes from the van to the other warehouse', () => {
  expect(printed({ type: 'goodsIssue' })).toContain('From Van 07 To Dock Road depot');
});

test('a stock document has no prices', () => {
  expect(printed({ type: 'goodsReceipt' })).not.toContain('€');
});

test('a count shows expected, counted and the difference', () => {
  expect(printed({ type: 'stockCount', lines: [aLine({ expectedQty: '5' })] })).toContain(
    '5 pack 2 pack -3',
  );
});

test('a packaging note shows the deposit value', () => {
  const crates = aLine({ name: 'Crate', qty: '3', unitNet: '4.00', lineNet: '12.00' });

  expect(printed({ type: 'packagingOut', lines: [crates] })).toContain('Deposit value €12.00');
});

describe('a cash entry', () => {
  const printedEntry = (values) => wordsOf(cashEntryPrintout(onPaper(), aCashEntry(values)));

  test('lists what it settles and what is left on the account', () => {
    const settlements = [{ number: 'INV/07A/00029', amount: '100.00' }];

    expect(printedEntry({ settlements })).toContain(
      'INV/07A/00029 €100.00 Left on account €20.00 Received €120.00',
    );
  });

  test('names a one-off payee', () => {
    expect(
      printedEntry({ direction: 'out', customerName: null, payerText: 'Northquay Fuels' }),
    ).toContain('Paid to Northquay Fuels');
  });
});
