import { awaitsFiscalisation, DOCUMENT_TYPES, hasPrices, isStanding } from '@vanround/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import { BandAction } from '@/components/BandAction';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ScrollScreen } from '@/components/ScrollScreen';
import { copyToDraft } from '@/data/drafts/copyToDraft';
import { startGoodsReceipt } from '@/data/drafts/startGoodsReceipt';
import { startReturn } from '@/data/drafts/startReturn';
import { openDocument } from '@/widgets/documents/openDocument';
import { PackagingOffer } from '@/widgets/documents/PackagingOffer';
import { useStartDocument } from '@/widgets/documents/useStartDocument';
import { NotSentBanner } from '@/widgets/sync/NotSentBanner';

import type { DocumentWithRelations } from '../useDocument';
import { DocumentBand } from './DocumentBand';
import { DocumentFacts } from './DocumentFacts';
import { KeyFigures } from './KeyFigures';
import { AllLinesSheet, Lines } from './Lines';
import { LinkedDocuments } from './LinkedDocuments';
import { Rejection, UndoneSheet } from './Rejection';
import { ReturnSheet } from './ReturnSheet';
import { VatSummary } from './VatSummary';

export function DocumentDetail({
  document,
  isUnsettled,
  linked,
  returnable,
}: DocumentWithRelations) {
  const copy = useStartDocument(copyToDraft);
  const takeBack = useStartDocument(startReturn);
  const load = useStartDocument(startGoodsReceipt);
  const [sheet, setSheet] = useState<'return' | 'lines' | 'undone' | null>(null);
  const closeSheet = () => setSheet(null);
  const { lines, stock } = DOCUMENT_TYPES[document.type];
  const asksForGoods = lines === 'moved' && stock === 'none' && isStanding(document);
  const goodsReceipt = asksForGoods ? linked.find(isStanding) : undefined;
  const copyIt = () => copy.run(document.id);

  function openPreview() {
    router.navigate({ pathname: '/print/document/[id]', params: { id: document.id } });
  }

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
        actions={
          isUnsettled && <BandAction icon="printer" label="Print preview" onPress={openPreview} />
        }
        band={<DocumentBand document={document} />}
        edgeCard={<KeyFigures document={document} />}
        footer={
          <ButtonRow>
            {returnable.length > 0 && (
              <Button label="Return goods" variant="secondary" grow={1} onPress={returnGoods} />
            )}
            {asksForGoods && !goodsReceipt && (
              <Button
                label="Load goods"
                variant="secondary"
                grow={1}
                onPress={() => load.run(document.id)}
              />
            )}
            {isUnsettled ? (
              <Button label="Copy to new draft" icon="copy" onPress={copyIt} grow={1} />
            ) : (
              <Button label="Print preview" icon="printer" grow={1} onPress={openPreview} />
            )}
          </ButtonRow>
        }
      >
        {document.state === 'rejected' && (
          <Rejection
            document={document}
            isUnsettled={isUnsettled}
            onUndone={() => setSheet('undone')}
          />
        )}
        {document.sendError ? <NotSentBanner id={document.id} reason={document.sendError} /> : null}
        {awaitsFiscalisation(document) && (
          <Banner
            tone="waiting"
            icon="stamp"
            message="This receipt is still to be fiscalised"
            onPress={openPreview}
          />
        )}
        {goodsReceipt && (
          <Banner
            tone="good"
            icon="circle-check"
            message={`Received in ${goodsReceipt.number}`}
            onPress={() => openDocument(goodsReceipt)}
          />
        )}
        <PackagingOffer sale={document} />
        <Lines document={document} onShowAll={() => setSheet('lines')} />
        {hasPrices(document) && <VatSummary document={document} />}
        <LinkedDocuments document={document} linked={linked} />
        <DocumentFacts document={document} />
        {!isUnsettled && (
          <Button label="Copy to new draft" icon="copy" onPress={copyIt} variant="secondary" />
        )}
      </ScrollScreen>
      {sheet === 'return' && (
        <ReturnSheet
          number={document.number}
          returnable={returnable}
          onReturn={returnLines}
          onClose={closeSheet}
        />
      )}
      {sheet === 'lines' && <AllLinesSheet document={document} onClose={closeSheet} />}
      {sheet === 'undone' && <UndoneSheet document={document} onClose={closeSheet} />}
    </>
  );
}
