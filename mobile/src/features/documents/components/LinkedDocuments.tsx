import { DOCUMENT_TYPES } from '@vanround/domain';

import { Plate } from '@/components/Plate';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { DocumentRow } from '@/widgets/documents/DocumentRow';
import { openDocument } from '@/widgets/documents/openDocument';

import type { DocumentWithRelations } from '../useDocument';

export function LinkedDocuments({
  document,
  linked,
}: Pick<DocumentWithRelations, 'document' | 'linked'>) {
  const { correctsDocumentId: saleId, correctsNumber, replacesDocumentId: rejectedId } = document;
  if (!saleId && !rejectedId && linked.length === 0) return null;

  return (
    <>
      <SectionHeading icon="link" title="Related documents" />
      <RowGroup>
        {saleId ? (
          <Row
            leading={<Plate icon="file-text" />}
            title="The original sale"
            subtitle={correctsNumber}
            onPress={() => openDocument({ id: saleId })}
          />
        ) : null}
        {rejectedId ? (
          <Row
            leading={<Plate icon="circle-x" tone="bad" />}
            title="The rejected original"
            subtitle="This document replaces it"
            onPress={() => openDocument({ id: rejectedId })}
          />
        ) : null}
        {linked.map((other) => (
          <DocumentRow
            key={other.id}
            document={other}
            title={
              other.type === document.type ? 'Its replacement' : DOCUMENT_TYPES[other.type].label
            }
            subtitle={other.number}
          />
        ))}
      </RowGroup>
    </>
  );
}
