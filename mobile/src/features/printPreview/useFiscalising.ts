import { useState } from 'react';

import { fiscaliseReceipt, type FiscalOutcome } from '@/data/fiscal/fiscaliseReceipt';
import { markNotPrinted, markPrinted, readRequestId } from '@/data/fiscal/records';
import { useAction } from '@/hooks/useAction';
import { useDevices } from '@/hooks/useDevices';
import { useRead } from '@/hooks/useRead';
import { useSettings } from '@/hooks/useSettings';
import { useStore } from '@/hooks/useStore';

/** What the rep said to a question that an earlier attempt raised. */
type Answer = 'itPrinted' | 'itDidNotPrint' | 'fiscaliseTheCopy';

export type Fiscalising = ReturnType<typeof useFiscalising>;

export function useFiscalising(documentId: string) {
  const store = useStore();
  const printer = useDevices().fiscalPrinter;
  const pairing = useSettings().fiscalPrinter;
  const requestId = useRead(['fiscalRequest', documentId], (db) =>
    readRequestId(db, documentId),
  ).data;
  const [outcome, setOutcome] = useState<FiscalOutcome | null>(null);

  const attempt = useAction(async (answer?: Answer) => {
    setOutcome(null);
    if (answer === 'itPrinted') return markPrinted(store, documentId);
    if (answer === 'itDidNotPrint') await markNotPrinted(store, documentId);

    // After either answer, the question about fiscalising a copy is not asked again.
    const evenIfCopy = answer !== undefined;
    setOutcome(await fiscaliseReceipt(store, printer, { documentId, pairing, evenIfCopy }));
  });

  return {
    outcome,
    needsPairing: outcome?.kind === 'notPaired' && !pairing,
    mayHavePrinted: Boolean(requestId) && !attempt.busy,
    busy: attempt.busy,
    start: () => attempt.run(),
    answer: (answer: Answer) => attempt.run(answer),
    answerLater: () => setOutcome(null),
  };
}
