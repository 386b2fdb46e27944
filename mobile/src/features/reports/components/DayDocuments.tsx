import {
  DOCUMENT_TYPES,
  groupDocuments,
  hasPrices,
  isSaleOrReturn,
  PAYMENT_METHOD_LABELS,
  salesLessReturns,
  type DocumentGroup,
  type ReportedDocument,
} from '@vanround/domain';

import { Plate } from '@/components/Plate';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { countOf } from '@/utils/countOf';
import { documentIcons } from '@/widgets/documents/documentLooks';

import { NothingCard } from './NothingCard';
import { TotalRow } from './TotalRow';

export function DayDocuments({ documents }: { documents: ReportedDocument[] }) {
  const groups = groupDocuments(documents);
  const salesAndReturns = groups.filter(isSaleOrReturn);
  const others = groups.filter((group) => !isSaleOrReturn(group));

  return (
    <>
      <SectionHeading icon="file-text" title="Sales" />
      {salesAndReturns.length > 0 ? (
        <RowGroup>
          {salesAndReturns.map((group) => (
            <GroupRow key={`${group.type} ${group.paymentMethod}`} group={group} />
          ))}
          <TotalRow label="Sales less returns" amount={salesLessReturns(groups)} />
        </RowGroup>
      ) : (
        <NothingCard text="No sales on this day" />
      )}
      {others.length > 0 && (
        <>
          <SectionHeading icon="clipboard-list" title="Other documents" />
          <RowGroup>
            {others.map((group) => (
              <GroupRow key={group.type} group={group} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

function GroupRow({ group }: { group: DocumentGroup }) {
  const format = useFormat();
  const { type, paymentMethod, count, totalGross } = group;
  const { label, money } = DOCUMENT_TYPES[type];
  const sign = money === 'refund' ? '−' : '';
  const details = [
    countOf(count, 'document'),
    paymentMethod && PAYMENT_METHOD_LABELS[paymentMethod],
  ];

  return (
    <Row
      leading={<Plate icon={documentIcons[type]} />}
      title={label}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={hasPrices(group) && <Text variant="amount">{sign + format.money(totalGross)}</Text>}
    />
  );
}
