import { router } from 'expo-router';

import { Banner } from '@/components/Banner';

import type { Fiscalising } from '../useFiscalising';

interface Props {
  isFiscalised: boolean;
  fiscalising: Fiscalising;
}

export function FiscalBanner({
  isFiscalised,
  fiscalising: { outcome, needsPairing, mayHavePrinted },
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
        title={mayHavePrinted ? 'Not confirmed yet' : 'Not fiscalised'}
        message={
          mayHavePrinted ? `${outcome.message} Retry never prints it twice.` : outcome.message
        }
      />
    );
  }

  if (!mayHavePrinted) return null;
  return (
    <Banner
      tone="waiting"
      icon="printer"
      title="It may have printed"
      message="The fiscal printer never confirmed this receipt. Checking prints it only if it hasn’t printed yet."
    />
  );
}
