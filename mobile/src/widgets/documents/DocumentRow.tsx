import { decimal, DOCUMENT_STATE_LABELS, DOCUMENT_TYPES, toAmount } from '@vanround/domain';
import { memo } from 'react';

import { Badge } from '@/components/Badge';
import { Plate } from '@/components/Plate';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import type { DocumentSummary } from '@/data/documents/lists';
import { useFormat } from '@/hooks/useFormat';

import { documentIcons, stateLooks } from './documentLooks';
import { openDocument } from './openDocument';

interface Props {
  document: DocumentSummary;
  title: string;
  subtitle: string;
}

export const DocumentRow = memo(function DocumentRow({ document, title, subtitle }: Props) {
  const format = useFormat();
  const { type, state, totalGross, sendError } = document;
  const isRefund = DOCUMENT_TYPES[type].money === 'refund';

  return (
    <Row
      leading={<Plate icon={documentIcons[type]} tone={state === 'rejected' ? 'bad' : 'action'} />}
      title={title}
      subtitle={subtitle}
      trailing={
        <>
          <Text variant="amount">
            {format.money(isRefund ? toAmount(decimal(totalGross).neg()) : totalGross)}
          </Text>
          {sendError ? (
            <Badge label="Not sent" tone="bad" />
          ) : (
            <Badge label={DOCUMENT_STATE_LABELS[state]} tone={stateLooks[state].tone} />
          )}
        </>
      }
      onPress={() => openDocument(document)}
    />
  );
});
