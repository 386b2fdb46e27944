import { page, type PrintContext, type Printout } from './page';
import { PAPERS } from './paper';
import { facts, passage, totals } from './parts';

export function testPagePrintout(context: PrintContext): Printout {
  const { account, format, paper } = context;

  return page(context, {
    title: 'Test page',
    reference: PAPERS[paper].label,
    body: [
      facts([
        ['Printed from', 'Vanround'],
        ['Signed in as', account.user.name],
      ]),
      passage('Letters and digits', 'Aa Éé Ññ Öö Łł Żż Øø ß\n0 1 2 3 4 5 6 7 8 9'),
      passage(
        'What to check',
        'If text is cut off at either edge, choose another paper size in Settings.',
      ),
      totals([], ['An amount', format.money('1234.56')]),
    ],
  });
}
