import { awaitsFiscalisation, DOCUMENT_TYPES, hasPrices } from '@vanround/domain';
import { memo } from 'react';

import { Badge } from '@/components/Badge';
import { Plate } from '@/components/Plate';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import type { DocumentSummary } from '@/data/documents/lists';
import { useFormat } from '@/hooks/useFormat';

import { documentIcons } from './documentLooks';
import { openDocument } from './openDocument';
import { StateBadge } from './StateBadge';
import { useIsCramped } from './useIsCramped';

interface Props {
  document: DocumentSummary;
  title: string;
  subtitle: string;
}

export const DocumentRow = memo(function DocumentRow({ document, title, subtitle }: Props) {
  const format = useFormat();
  const isCramped = useIsCramped();
  const { type, state, totalGross, sendError } = document;
  const sign = DOCUMENT_TYPES[type].money === 'refund' ? '−' : '';

  return (
    <Row
      // The plate gives way before the document's number has to break.
      leading={
        !isCramped && (
          <Plate icon={documentIcons[type]} tone={state === 'rejected' ? 'bad' : 'action'} />
        )
      }
      title={title}
      subtitle={subtitle}
      trailing={
        <>
          {hasPrices(document) && <Text variant="amount">{sign + format.money(totalGross)}</Text>}
          <StateBadge state={state} sendError={sendError} />
          {awaitsFiscalisation(document) && <Badge label="To fiscalise" tone="highlight" />}
        </>
      }
      onPress={() => openDocument(document)}
    />
  );
});
