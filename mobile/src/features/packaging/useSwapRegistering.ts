import { router, useNavigation } from 'expo-router';
import { useState } from 'react';

import { registerDraft } from '@/data/drafts/registerDraft';
import type { RegisterRefusal } from '@/data/drafts/types';
import { findSwapDraftIds } from '@/data/packaging/readSwap';
import { useAction } from '@/hooks/useAction';
import { useNotices } from '@/hooks/useNotices';
import { useStore } from '@/hooks/useStore';
import { useSync } from '@/hooks/useSync';

const NOTHING_ENTERED: RegisterRefusal = {
  ok: false,
  refusal: 'noLines',
  message: 'Enter what you issue or accept',
};

/** Registers a note for each side of the swap that has anything on it. */
export function useSwapRegistering(customerId: string) {
  const store = useStore();
  const sync = useSync();
  const navigation = useNavigation();
  const { show } = useNotices();
  const [refusal, setRefusal] = useState<RegisterRefusal | null>(null);

  const { run, busy } = useAction(async () => {
    // Not taken from the screen, which may not show the last tap yet.
    const draftIds = await findSwapDraftIds(store.db, customerId);
    const [first, second] = draftIds;
    setRefusal(first ? null : NOTHING_ENTERED);
    if (!first) return;

    for (const id of draftIds) {
      const outcome = await registerDraft(store, id, sync.refreshStock);
      if (!outcome.ok) return setRefusal(outcome);
    }

    show(second ? 'Both packaging notes registered' : 'Packaging note registered');
    // The session may have ended while the stock was being checked.
    if (!navigation.isFocused()) return;
    if (second) router.dismissTo({ pathname: '/customers/[id]', params: { id: customerId } });
    else router.replace({ pathname: '/documents/[id]', params: { id: first } });
  });

  return { register: run, busy, refusal, dismissRefusal: () => setRefusal(null) };
}
