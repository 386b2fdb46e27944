import { DOCUMENT_TYPES, type CalendarDate } from '@vanround/domain';

import { page, type PrintContext, type Printout, type Stamp } from '../page';
import { countBody } from './countBody';
import { movedBody } from './movedBody';
import { packagingBody } from './packagingBody';
import { pricedBody } from './pricedBody';
import type { DocumentContent, PrintableDocument } from './printable';

const BODIES = {
  sold: pricedBody,
  returned: pricedBody,
  packaging: packagingBody,
  moved: movedBody,
  counted: countBody,
};

function stampOf({ state, rejectReason }: PrintableDocument): Stamp | null {
  if (state === 'draft')
    return { title: 'Draft', text: 'Not registered, and not valid for booking.' };
  if (state !== 'rejected') return null;
  return { title: 'Rejected', text: rejectReason ?? 'The office did not accept this document.' };
}

export function documentPrintout(context: PrintContext, document: PrintableDocument): Printout {
  const { label, lines } = DOCUMENT_TYPES[document.type];

  return page(context, {
    title: label,
    reference: document.number ?? 'Draft',
    stamp: stampOf(document),
    body: BODIES[lines](context, document),
  });
}

export function draftPrintout(
  context: PrintContext,
  draft: DocumentContent,
  today: CalendarDate,
): Printout {
  return documentPrintout(context, {
    ...draft,
    state: 'draft',
    number: null,
    warehouseId: context.account.user.warehouseId,
    issueDate: today,
    dueDate: null,
    rejectReason: null,
    fiscalised: false,
  });
}
