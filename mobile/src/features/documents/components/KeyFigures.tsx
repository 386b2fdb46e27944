import {
  decimal,
  differenceOf,
  DOCUMENT_TYPES,
  PAYMENT_METHOD_LABELS,
  sum,
  toQuantity,
  type Format,
  type RegisteredDocument,
} from '@vanround/domain';

import { Card } from '@/components/Card';
import { Cluster } from '@/components/Cluster';
import { Figure } from '@/components/Figure';
import { useAccount } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';

interface Props {
  document: RegisteredDocument;
}

const figuresByKind = {
  sold: MoneyFigures,
  returned: MoneyFigures,
  packaging: PackagingFigures,
  moved: MoveFigures,
  counted: CountFigures,
};

export function KeyFigures({ document }: Props) {
  const Figures = figuresByKind[DOCUMENT_TYPES[document.type].lines];

  return (
    <Card>
      <Cluster>
        <Figures document={document} />
      </Cluster>
    </Card>
  );
}

function describePayment(
  { type, paymentMethod, dueDate }: RegisteredDocument,
  format: Format,
): string {
  const { money } = DOCUMENT_TYPES[type];
  if (money === 'none') return 'Nothing due yet';
  if (money === 'refund') return paymentMethod === 'cash' ? 'Paid out' : 'Off their balance';
  return dueDate ? `Due ${format.shortDay(dueDate)}` : 'Paid on the spot';
}

function MoneyFigures({ document }: Props) {
  const format = useFormat();

  return (
    <>
      <Figure
        label={DOCUMENT_TYPES[document.type].money === 'refund' ? 'Refund' : 'Total'}
        value={format.money(document.totalGross)}
        note={`With ${format.money(document.totalVat)} VAT`}
      />
      <Figure
        label="Payment"
        value={PAYMENT_METHOD_LABELS[document.paymentMethod]}
        note={document.state === 'rejected' ? undefined : describePayment(document, format)}
      />
    </>
  );
}

function PackagingFigures({ document: { type, lines, totalNet } }: Props) {
  const format = useFormat();
  const pieces = toQuantity(sum(lines.map((line) => line.qty)));
  const isIssued = DOCUMENT_TYPES[type].stock === 'down';

  return (
    <>
      <Figure
        label="Pieces"
        value={format.number(pieces)}
        note={isIssued ? 'Left with them' : 'Taken back'}
      />
      <Figure label="Deposit value" value={format.money(totalNet)} note="Not charged" />
    </>
  );
}

function MoveFigures({ document: { type, lines, otherWarehouseId } }: Props) {
  const other = useAccount().warehouses.find(({ id }) => id === otherWarehouseId);

  return (
    <>
      <Figure label="Products" value={String(lines.length)} />
      {other && (
        <Figure
          label={DOCUMENT_TYPES[type].otherWarehouse === 'source' ? 'From' : 'To'}
          value={other.name}
        />
      )}
    </>
  );
}

function CountFigures({ document: { lines } }: Props) {
  const differing = lines.filter((line) => !decimal(differenceOf(line)).eq(0));

  return (
    <>
      <Figure label="Counted" value={String(lines.length)} />
      <Figure label="Differences" value={String(differing.length)} />
    </>
  );
}
