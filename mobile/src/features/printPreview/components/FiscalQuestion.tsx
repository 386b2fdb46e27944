import { MenuSheet, type MenuItem } from '@/components/MenuSheet';

import type { Fiscalising } from '../useFiscalising';

export function FiscalQuestion({ fiscalising }: { fiscalising: Fiscalising }) {
  const { outcome, answer, answerLater } = fiscalising;

  if (outcome?.kind === 'copyOfFiscalised') {
    const covered: MenuItem = {
      icon: 'check',
      label: 'The earlier fiscal receipt covers it',
      description: 'It printed, with the same total',
      onPress: () => answer('itPrinted'),
    };
    const again: MenuItem = {
      icon: 'stamp',
      label: 'Fiscalise again',
      description: 'The printer records the sale twice',
      destructive: true,
      onPress: () => answer('fiscaliseTheCopy'),
    };

    return (
      <MenuSheet
        title="Fiscalise this sale again?"
        subtitle={`This receipt replaces ${outcome.number}, which has been to the fiscal printer.`}
        items={outcome.hasSameTotal ? [covered, again] : [again]}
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
