import { useState } from 'react';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ScrollScreen } from '@/components/ScrollScreen';
import { copyToDraft } from '@/data/drafts/copyToDraft';
import { startReturn } from '@/data/drafts/startReturn';
import { useStartDocument } from '@/widgets/documents/useStartDocument';

import type { DocumentWithRelations } from '../useDocument';
import { DocumentBand } from './DocumentBand';
import { DocumentFacts } from './DocumentFacts';
import { AllLinesSheet, Lines } from './Lines';
import { LinkedDocuments } from './LinkedDocuments';
import { ReturnSheet } from './ReturnSheet';
import { NotSentBanner, Rejection, UndoneSheet } from './Setbacks';
import { TotalCard } from './TotalCard';
import { VatSummary } from './VatSummary';

export function DocumentDetail({ document, linked, returnable }: DocumentWithRelations) {
  const copy = useStartDocument(copyToDraft);
  const takeBack = useStartDocument(startReturn);
  const [sheet, setSheet] = useState<'return' | 'lines' | 'undone' | null>(null);
  const closeSheet = () => setSheet(null);

  function returnGoods() {
    if (returnable.length > 1) setSheet('return');
    else void takeBack.run(document.id);
  }

  function returnLines(lineIds?: string[]) {
    closeSheet();
    void takeBack.run(document.id, lineIds);
  }

  return (
    <>
      <ScrollScreen
        scrolledTitle={document.number}
        band={<DocumentBand document={document} />}
        edgeCard={<TotalCard document={document} />}
        footer={
          <ButtonRow>
            {returnable.length > 0 && (
              <Button label="Return goods" variant="secondary" grow={1} onPress={returnGoods} />
            )}
            <Button label="Copy to new draft" grow={1} onPress={() => copy.run(document.id)} />
          </ButtonRow>
        }
      >
        {document.state === 'rejected' && (
          <Rejection document={document} linked={linked} onUndone={() => setSheet('undone')} />
        )}
        {document.sendError ? <NotSentBanner id={document.id} reason={document.sendError} /> : null}
        <Lines
          lines={document.lines}
          priceMode={document.priceMode}
          onShowAll={() => setSheet('lines')}
        />
        <VatSummary document={document} />
        <LinkedDocuments document={document} linked={linked} />
        <DocumentFacts document={document} />
      </ScrollScreen>
      {sheet === 'return' && (
        <ReturnSheet
          number={document.number}
          returnable={returnable}
          onReturn={returnLines}
          onClose={closeSheet}
        />
      )}
      {sheet === 'lines' && (
        <AllLinesSheet lines={document.lines} priceMode={document.priceMode} onClose={closeSheet} />
      )}
      {sheet === 'undone' && <UndoneSheet document={document} onClose={closeSheet} />}
    </>
  );
}
