import { router } from 'expo-router';

import { Banner } from '@/components/Banner';

import type { Fiscalising } from '../useFiscalising';

interface Props {
  isFiscalised: boolean;
  fiscalising: Fiscalising;
}

export function FiscalBanner({
  isFiscalised,
  fiscalising: { outcome, needsPairing, mayHavePrinted, start },
}: Props) {
  if (isFiscalised) return <Banner tone="good" icon="stamp" message="Fiscalised" />;

  if (needsPairing) {
    return (
      <Banner
        tone="waiting"
        icon="printer"
        title="No fiscal printer is paired"
        message="Pair one in Settings, with the admin PIN."
        onPress={() => router.navigate('/settings')}
      />
    );
  }

  if (outcome?.kind === 'failed') {
    return (
      <Banner
        tone="bad"
        icon="triangle-alert"
        title={mayHavePrinted ? 'It may have printed' : 'Not fiscalised'}
        message={outcome.message}
        action={{ label: 'Retry', onPress: start }}
      />
    );
  }

  if (!mayHavePrinted) return null;
  return (
    <Banner
      tone="waiting"
      icon="printer"
      title="It may have printed"
      message="Checking prints it only if it hasn’t."
      action={{ label: 'Check printer', onPress: start }}
    />
  );
}
