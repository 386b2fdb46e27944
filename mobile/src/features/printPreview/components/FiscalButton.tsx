import { Button } from '@/components/Button';

import type { Fiscalising } from '../useFiscalising';

export function FiscalButton({ fiscalising }: { fiscalising: Fiscalising }) {
  const { outcome, mayHavePrinted, busy, start } = fiscalising;

  if (outcome?.kind === 'failed') return <Button label="Retry" icon="refresh-cw" onPress={start} />;
  if (mayHavePrinted) return <Button label="Check printer" icon="refresh-cw" onPress={start} />;
  return <Button label="Fiscalise" icon="stamp" busy={busy} onPress={start} />;
}
