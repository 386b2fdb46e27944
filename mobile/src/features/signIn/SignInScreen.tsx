import { StyleSheet, View } from 'react-native';

import { ScrollScreen } from '@/components/ScrollScreen';
import { SessionProvider } from '@/hooks/SessionProvider';
import { useAuth } from '@/hooks/useAuth';
import { spacing } from '@/theme/metrics';
import { useIsShortScreen } from '@/theme/useIsShortScreen';

import { FirstSync } from './components/FirstSync';
import { Masthead } from './components/Masthead';
import { SignInForm } from './components/SignInForm';

export function SignInScreen() {
  const { state } = useAuth();
  const isShort = useIsShortScreen();

  return (
    <ScrollScreen leading={null} band={<Masthead />}>
      <View style={isShort ? styles.tight : styles.roomy}>
        {state.status === 'signedOut' && (
          <SignInForm notice={state.notice} lastLogin={state.lastLogin} />
        )}
        {'session' in state && (
          <SessionProvider session={state.session}>
            <FirstSync />
          </SessionProvider>
        )}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  tight: { gap: spacing.lg },
  roomy: { gap: spacing.xl, padding: spacing.sm },
});
