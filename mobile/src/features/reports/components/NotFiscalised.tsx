import type { ReportedDocument } from '@vanround/domain';
import { router } from 'expo-router';

import { Badge } from '@/components/Badge';
import { GrowingRows } from '@/components/GrowingRows';
import { Row } from '@/components/Row';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';

export function NotFiscalised({ receipts }: { receipts: ReportedDocument[] }) {
  const { money } = useFormat();
  if (receipts.length === 0) return null;

  return (
    <>
      <SectionHeading
        icon="stamp"
        tone="waiting"
        title="Receipts not yet fiscalised"
        detail={receipts.length}
      />
      <GrowingRows
        items={receipts}
        renderItem={({ id, number, buyerName, totalGross }) => (
          <Row
            key={id}
            title={number}
            subtitle={buyerName}
            trailing={
              <>
                <Text variant="amount">{money(totalGross)}</Text>
                <Badge label="To fiscalise" tone="highlight" />
              </>
            }
            onPress={() => router.navigate({ pathname: '/print/document/[id]', params: { id } })}
          />
        )}
      />
    </>
  );
}
