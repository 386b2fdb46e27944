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

import { AccountSection } from './components/AccountSection';
import { SignOutSheet } from './components/SignOutSheet';

export function SettingsScreen() {
  const unsent = useRead(['outboxCounts'], readOutboxCounts).data?.unsent;
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <>
      <ScrollScreen title="Settings">
        <AccountSection />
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
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </>
  );
}
