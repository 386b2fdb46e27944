import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Text } from '@/components/Text';
import { readOutboxCounts } from '@/data/outbox/reads';
import { useRead } from '@/hooks/useRead';
import { countOf } from '@/utils/countOf';
import { AdminPinSheet } from '@/widgets/AdminPinSheet';
import { ReadFailure } from '@/widgets/ReadFailure';

import { AccountSection } from './components/AccountSection';
import { AdminSection } from './components/AdminSection';
import { ChangePinSheet } from './components/ChangePinSheet';
import { FiscalPrinterSheet } from './components/FiscalPrinterSheet';
import { MarginSheet, PriceModeSheet } from './components/PricingSheets';
import { PrinterSheet } from './components/PrinterSheet';
import { SignOutSheet } from './components/SignOutSheet';
import { useAdminGate } from './useAdminGate';

const sheets = {
  printer: PrinterSheet,
  fiscalPrinter: FiscalPrinterSheet,
  priceMode: PriceModeSheet,
  margin: MarginSheet,
  pin: ChangePinSheet,
};

export function SettingsScreen() {
  const outbox = useRead(['outboxCounts'], readOutboxCounts);
  const unsent = outbox.data?.unsent;
  const [isSigningOut, setIsSigningOut] = useState(false);
  const gate = useAdminGate();
  const Sheet = gate.opened && !gate.opened.needsPin && sheets[gate.opened.setting];

  return (
    <>
      <ScrollScreen title="Settings">
        <AccountSection />
        <AdminSection isUnlocked={gate.isUnlocked} onOpen={gate.open} />
        {outbox.error ? <ReadFailure read={outbox} subject="The outbox" /> : null}
        {unsent ? (
          <Banner
            tone="waiting"
            icon="cloud-upload"
            title="Sync before signing out"
            message={`The outbox has ${countOf(unsent, 'unsent item')}.`}
            onPress={() => router.navigate('/sync')}
          />
        ) : null}
        <Button
          label="Sign out"
          icon="log-out"
          variant="negative"
          disabled={unsent !== 0}
          onPress={() => setIsSigningOut(true)}
        />
        <Text variant="caption" tone="third" align="center">
          Vanround {Constants.expoConfig?.version}
        </Text>
      </ScrollScreen>
      {gate.opened?.needsPin && (
        <AdminPinSheet
          title="For administrators"
          message="The office has the PIN for these settings."
          confirmLabel="Unlock"
          onApproved={gate.unlock}
          onClose={gate.close}
        />
      )}
      {Sheet && <Sheet onClose={gate.close} />}
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </>
  );
}
