import { awaitsFiscalisation, DOCUMENT_TYPES } from '@vanround/domain';
import { router } from 'expo-router';

import { BandAction } from '@/components/BandAction';
import { readDocument } from '@/data/documents/reads';
import { goesOnDocument } from '@/data/drafts/counting';
import { readDraft } from '@/data/drafts/readDraft';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { documentPrintout, draftPrintout } from '@/printouts/documents/documentPrintout';
import { PackagingOffer } from '@/widgets/documents/PackagingOffer';
import { PrintPreview } from '@/widgets/printing/PrintPreview';

import { FiscalBanner } from './components/FiscalBanner';
import { FiscalButton } from './components/FiscalButton';
import { FiscalQuestion } from './components/FiscalQuestion';
import { useFiscalising } from './useFiscalising';

export function DocumentPreviewScreen({ id }: { id: string }) {
  const today = useToday();
  const fiscalising = useFiscalising(id);
  const read = useRead(
    ['documentOrDraft', id, today],
    async (db) => (await readDocument(db, id)) ?? readDraft(db, id, today),
  );
  const registered = read.data && 'number' in read.data ? read.data : null;

  function openDetails() {
    router.dismissTo({ pathname: '/documents/[id]', params: { id } });
  }

  return (
    <>
      <PrintPreview
        title={read.data ? DOCUMENT_TYPES[read.data.type].label : 'Print preview'}
        subtitle={registered?.number}
        actions={
          registered && <BandAction icon="file-text" label="Details" onPress={openDetails} />
        }
        read={read}
        printoutOf={(context, shown) =>
          'number' in shown
            ? documentPrintout(context, shown)
            : draftPrintout(context, { ...shown, lines: shown.lines.filter(goesOnDocument) }, today)
        }
        mainAction={
          registered &&
          awaitsFiscalisation(registered) && <FiscalButton fiscalising={fiscalising} />
        }
      >
        {registered && (
          <>
            <FiscalBanner isFiscalised={registered.fiscalised} fiscalising={fiscalising} />
            <PackagingOffer sale={registered} />
          </>
        )}
      </PrintPreview>
      <FiscalQuestion fiscalising={fiscalising} />
    </>
  );
}
