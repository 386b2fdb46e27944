import { vatSummaryOf, type RegisteredDocument, type Totals } from '@vanround/domain';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';

export function VatSummary({ document }: { document: RegisteredDocument }) {
  const format = useFormat();
  const rates = vatSummaryOf(document.lines);

  return (
    <>
      <SectionHeading icon="percent" tone="info" title="VAT summary" />
      <RowGroup>
        {rates.map((rate) => (
          <TotalsRow
            key={rate.vatRate}
            title={`At ${format.percent(rate.vatRate)}`}
            totals={rate}
          />
        ))}
        {rates.length > 1 && <TotalsRow title="All rates" totals={document} />}
      </RowGroup>
    </>
  );
}

function TotalsRow({ title, totals }: { title: string; totals: Totals }) {
  const { money } = useFormat();

  return (
    <Row
      title={title}
      subtitle={`Net ${money(totals.totalNet)} · VAT ${money(totals.totalVat)}`}
      trailing={<Text variant="amount">{money(totals.totalGross)}</Text>}
    />
  );
}
