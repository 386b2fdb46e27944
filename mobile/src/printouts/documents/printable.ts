import type { DocumentState, RegisteredDocument } from '@vanround/domain';

/** What a draft and a registered document have in common. */
export type DocumentContent = Pick<
  RegisteredDocument,
  | 'type'
  | 'buyer'
  | 'priceMode'
  | 'paymentMethod'
  | 'otherWarehouseId'
  | 'note'
  | 'deliveryDate'
  | 'correctsNumber'
  | 'lines'
  | 'totalNet'
  | 'totalVat'
  | 'totalGross'
>;

export type PrintableDocument = DocumentContent &
  Pick<
    RegisteredDocument,
    'warehouseId' | 'issueDate' | 'dueDate' | 'rejectReason' | 'fiscalised' | 'creditedBefore'
  > & {
    number: string | null;
    state: DocumentState;
  };
