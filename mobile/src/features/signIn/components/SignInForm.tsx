import type { Credentials } from '@vanround/domain';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';

import { useSignInForm } from '../useSignInForm';
import { StepHeading } from './StepHeading';

interface Props {
  /** Why the rep was brought back here. */
  notice: string | null;
  lastLogin: Partial<Credentials> | null;
}

export function SignInForm({ notice, lastLogin }: Props) {
  const { field, failure, submit, busy } = useSignInForm(lastLogin);
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const usernameRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);

  return (
    <>
      <StepHeading title="Sign in" message="Use the details your office gave you." />
      {notice && !failure ? <Banner tone="info" icon="info" message={notice} /> : null}
      {failure && (
        <Banner
          tone="bad"
          icon={failure.problem === 'offline' ? 'wifi-off' : 'triangle-alert'}
          message={failure.message}
          action={
            failure.problem === 'unavailable' ? { label: 'Retry', onPress: submit } : undefined
          }
        />
      )}
      <TextField
        {...field('companyCode')}
        label="Company code"
        variant="underlined"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => usernameRef.current?.focus()}
      />
      <TextField
        {...field('username')}
        ref={usernameRef}
        label="Username"
        variant="underlined"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <TextField
        {...field('password')}
        ref={passwordRef}
        label="Password"
        variant="underlined"
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        secureTextEntry={!isPasswordShown}
        enterKeyHint="done"
        onSubmitEditing={submit}
        trailing={
          <IconButton
            icon={isPasswordShown ? 'eye-off' : 'eye'}
            label={isPasswordShown ? 'Hide password' : 'Show password'}
            onPress={() => setIsPasswordShown(!isPasswordShown)}
          />
        }
      />
      <Button label="Sign in" busy={busy} onPress={submit} />
    </>
  );
}
