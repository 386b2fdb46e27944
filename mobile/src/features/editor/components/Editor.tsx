import { DOCUMENT_TYPES, hasPrices, isCount, isPackagingNote } from '@vanround/domain';
import { useState } from 'react';

import { BandAction } from '@/components/BandAction';
import { BusyCover } from '@/components/BusyCover';
import { Screen } from '@/components/Screen';
import type { Draft } from '@/data/drafts/types';

import { CountLines } from '../count/CountLines';
import { CountTotals } from '../count/CountTotals';
import { PackagingBand } from '../packaging/PackagingBand';
import { PackagingLines } from '../packaging/PackagingLines';
import { PackagingTotals } from '../packaging/PackagingTotals';
import { SaleBand } from '../sale/SaleBand';
import { SaleLines } from '../sale/SaleLines';
import { SaleTotals } from '../sale/SaleTotals';
import { EditorSheet } from '../sheets/EditorSheet';
import { LineSheet } from '../sheets/LineSheet';
import { RefusalSheet } from '../sheets/RefusalSheet';
import { StockBand } from '../stock/StockBand';
import { StockLines } from '../stock/StockLines';
import { StockTotals } from '../stock/StockTotals';
import type { SheetName } from '../types';
import { useLineChanges } from '../useLineChanges';
import { useRegistering } from '../useRegistering';
import { EditorFooter } from './EditorFooter';

function partsFor(draft: Draft) {
  if (hasPrices(draft)) return { Band: SaleBand, Lines: SaleLines, Totals: SaleTotals };
  if (isCount(draft)) return { Band: null, Lines: CountLines, Totals: CountTotals };
  if (isPackagingNote(draft)) {
    return { Band: PackagingBand, Lines: PackagingLines, Totals: PackagingTotals };
  }
  return { Band: StockBand, Lines: StockLines, Totals: StockTotals };
}

function subtitleOf({ correctsNumber, replacesDocumentId }: Draft): string {
  if (correctsNumber) return `From ${correctsNumber}`;
  return replacesDocumentId ? 'Replaces a rejected one' : 'Draft · saved';
}

export function Editor({ draft }: { draft: Draft }) {
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const [editedLineId, setEditedLineId] = useState<string | null>(null);
  const changes = useLineChanges(draft, setEditedLineId);
  const { register, busy, refusal, dismissRefusal } = useRegistering(draft);
  const editedLine = draft.lines.find((line) => line.id === editedLineId);
  const { Band, Lines, Totals } = partsFor(draft);

  return (
    <>
      <Screen
        title={DOCUMENT_TYPES[draft.type].label}
        subtitle={busy ? 'Registering…' : subtitleOf(draft)}
        actions={<BandAction icon="ellipsis" label="More" onPress={() => setSheet('menu')} />}
        band={Band && <Band draft={draft} onOpen={setSheet} />}
        footer={
          <EditorFooter
            draft={draft}
            totals={<Totals draft={draft} />}
            refusal={refusal}
            busy={busy}
            onRegister={isCount(draft) ? () => setSheet('review') : register}
            onOpen={setSheet}
          />
        }
      >
        <Lines draft={draft} changes={changes} onOpen={setSheet} />
      </Screen>
      {sheet && (
        <EditorSheet
          name={sheet}
          draft={draft}
          changes={changes}
          onRegister={register}
          onOpen={setSheet}
          onClose={() => setSheet(null)}
        />
      )}
      {editedLine && (
        <LineSheet line={editedLine} draft={draft} onClose={() => setEditedLineId(null)} />
      )}
      {refusal && (
        <RefusalSheet
          refusal={refusal}
          draft={draft}
          onRegister={register}
          onClose={dismissRefusal}
        />
      )}
      {busy && <BusyCover label="Registering" />}
    </>
  );
}
