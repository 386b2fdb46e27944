import {
  describeReportedDocument,
  hasPrices,
  isStanding,
  type ReportedDocument,
} from '@vanround/domain';

import { GrowingRows } from '@/components/GrowingRows';
import { Row } from '@/components/Row';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { openDocument } from '@/widgets/documents/openDocument';

export function Rejected({ documents }: { documents: ReportedDocument[] }) {
  const { money } = useFormat();
  const rejected = documents.filter((document) => !isStanding(document));
  if (rejected.length === 0) return null;

  return (
    <>
      <SectionHeading
        icon="circle-x"
        tone="bad"
        title="Rejected, and not counted"
        detail={rejected.length}
      />
      <GrowingRows
        items={rejected}
        renderItem={(document) => (
          <Row
            key={document.id}
            title={document.number}
            subtitle={describeReportedDocument(document)}
            trailing={
              hasPrices(document) && <Text variant="amount">{money(document.totalGross)}</Text>
            }
            onPress={() => openDocument(document)}
          />
        )}
      />
    </>
  );
}
