import { ConfirmSheet } from '@/components/ConfirmSheet';
import { MenuSheet } from '@/components/MenuSheet';

import type { Fiscalising } from '../useFiscalising';

export function FiscalQuestion({ fiscalising }: { fiscalising: Fiscalising }) {
  const { outcome, answer, answerLater } = fiscalising;

  if (outcome?.kind === 'copyOfFiscalised') {
    return (
      <ConfirmSheet
        title="Fiscalise this sale again?"
        message={`This receipt replaces ${outcome.number}, which has been to the fiscal printer. Fiscalising it too would record the sale twice.`}
        confirmLabel="Fiscalise again"
        destructive
        onConfirm={() => answer('fiscaliseTheCopy')}
        onClose={answerLater}
      />
    );
  }

  if (outcome?.kind !== 'unknown') return null;
  return (
    <MenuSheet
      title="Did the receipt print?"
      subtitle="The fiscal printer can no longer say. Look at its paper or its journal."
      items={[
        {
          icon: 'check',
          label: 'Yes, it printed',
          description: 'Mark it as fiscalised',
          onPress: () => answer('itPrinted'),
        },
        {
          icon: 'refresh-cw',
          label: 'No, it didn’t',
          description: 'Send it to the printer again',
          onPress: () => answer('itDidNotPrint'),
        },
      ]}
      onClose={answerLater}
    />
  );
}
