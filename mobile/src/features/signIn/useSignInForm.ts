import { credentialsSchema, type Credentials } from '@vanround/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import type { SignInFailure } from '@/auth/signInFailure';
import { useAction } from '@/hooks/useAction';
import { useAuth } from '@/hooks/useAuth';

type FieldErrors = Partial<Record<keyof Credentials, string[]>>;

const BLANK: Credentials = { companyCode: '', username: '', password: '' };

export function useSignInForm(known: Partial<Credentials> | null) {
  const { signIn } = useAuth();
  const [typed, setTyped] = useState({ ...BLANK, ...known });
  const [errors, setErrors] = useState<FieldErrors>({});
  const [failure, setFailure] = useState<SignInFailure | null>(null);

  const submit = useAction(async () => {
    setFailure(null);
    const credentials = credentialsSchema.safeParse(typed);
    if (!credentials.success) {
      setErrors(z.flattenError(credentials.error).fieldErrors);
      return;
    }

    // With the keyboard open, a failure above the fields would be scrolled out of sight.
    Keyboard.dismiss();
    const result = await signIn(credentials.data);
    if (!result.ok) setFailure(result);
  });

  function field(name: keyof Credentials) {
    return {
      value: typed[name],
      error: errors[name]?.[0],
      onChangeText(text: string) {
        // A password manager fills several fields before React draws again.
        setTyped((current) => ({ ...current, [name]: text }));
        setErrors((current) => ({ ...current, [name]: undefined }));
      },
    };
  }

  return { field, failure, submit: () => submit.run(), busy: submit.busy };
}
