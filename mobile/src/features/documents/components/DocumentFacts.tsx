import { distinct, hasPrices, type Approval, type RegisteredDocument } from '@vanround/domain';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { ValueRow } from '@/components/ValueRow';
import { useFormat } from '@/hooks/useFormat';

const approvalLabels: Record<Approval['kind'], string> = {
  margin: 'Below minimum margin',
  creditLimit: 'Over the credit limit',
  cashRefund: 'Cash refund with no sale',
};

export function DocumentFacts({ document }: { document: RegisteredDocument }) {
  const format = useFormat();
  const { issueDate, deliveryDate, buyer, note } = document;
  const approved = distinct(document.approvals.map(({ kind }) => approvalLabels[kind]));

  return (
    <>
      <SectionHeading icon="info" tone="neutral" title="Details" />
      <RowGroup>
        <ValueRow label="Issued" value={format.fullDate(issueDate)} />
        {deliveryDate ? (
          <ValueRow
            label={hasPrices(document) ? 'Delivery' : 'Needed on'}
            value={format.longDay(deliveryDate)}
          />
        ) : null}
        {buyer?.address ? <ValueRow label="Address" value={buyer.address} /> : null}
        {buyer?.taxId ? <ValueRow label="Tax ID" value={buyer.taxId} /> : null}
        {approved.map((label) => (
          <ValueRow key={label} label="Approved by PIN" value={label} />
        ))}
        {note ? <Row title="Note" subtitle={note} subtitleTone="second" /> : null}
      </RowGroup>
    </>
  );
}
