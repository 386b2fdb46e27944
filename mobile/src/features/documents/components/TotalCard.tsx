import {
  DOCUMENT_TYPES,
  PAYMENT_METHOD_LABELS,
  type Format,
  type RegisteredDocument,
} from '@vanround/domain';

import { Card } from '@/components/Card';
import { Cluster } from '@/components/Cluster';
import { Figure } from '@/components/Figure';
import { useFormat } from '@/hooks/useFormat';

function describePayment(
  { type, paymentMethod, dueDate }: RegisteredDocument,
  format: Format,
): string {
  const { money } = DOCUMENT_TYPES[type];
  if (money === 'none') return 'Nothing due yet';
  if (money === 'refund') return paymentMethod === 'cash' ? 'Paid out' : 'Off their balance';
  return dueDate ? `Due ${format.shortDay(dueDate)}` : 'Paid on the spot';
}

export function TotalCard({ document }: { document: RegisteredDocument }) {
  const format = useFormat();

  return (
    <Card>
      <Cluster>
        <Figure
          label={DOCUMENT_TYPES[document.type].money === 'refund' ? 'Refund' : 'Total'}
          value={format.money(document.totalGross)}
          note={`With ${format.money(document.totalVat)} VAT`}
        />
        <Figure
          label="Payment"
          value={PAYMENT_METHOD_LABELS[document.paymentMethod]}
          note={describePayment(document, format)}
        />
      </Cluster>
    </Card>
  );
}
