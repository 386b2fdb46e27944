import { DOCUMENT_TYPES } from '@vanround/domain';

import { Plate } from '@/components/Plate';
import { Row } from '@/components/Row';
import type { DocumentSummary } from '@/data/documents/lists';
import { documentIcons } from '@/widgets/documents/documentLooks';
import { openDocument } from '@/widgets/documents/openDocument';
import { whatNoLongerCounts } from '@/widgets/documents/rejectionCaptions';

export function RejectedRow({ document }: { document: DocumentSummary }) {
  const details = [
    document.buyerName,
    `Rejected: ${document.rejectReason}`,
    whatNoLongerCounts([document]),
  ];

  return (
    <Row
      leading={<Plate icon={documentIcons[document.type]} tone="bad" />}
      title={`${DOCUMENT_TYPES[document.type].label} ${document.number}`}
      subtitle={details.filter(Boolean).join('\n')}
      onPress={() => openDocument(document)}
    />
  );
}
