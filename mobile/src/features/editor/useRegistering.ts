import { DOCUMENT_TYPES, isPackagingNote } from '@vanround/domain';
import { router, useNavigation } from 'expo-router';
import { useState } from 'react';

import { registerDraft } from '@/data/drafts/registerDraft';
import type { Draft, RegisterRefusal } from '@/data/drafts/types';
import { useAction } from '@/hooks/useAction';
import { useNotices } from '@/hooks/useNotices';
import { useStore } from '@/hooks/useStore';
import { useSync } from '@/hooks/useSync';

export function useRegistering({ id, type }: Draft) {
  const store = useStore();
  const sync = useSync();
  const navigation = useNavigation();
  const { show } = useNotices();
  const [refusal, setRefusal] = useState<RegisterRefusal | null>(null);

  const { run, busy } = useAction(async () => {
    setRefusal(null);
    const outcome = await registerDraft(store, id, sync.refreshStock);
    if (!outcome.ok) return setRefusal(outcome);

    const { label, money } = DOCUMENT_TYPES[type];
    const pathname = money === 'none' ? '/documents/[id]' : '/print/document/[id]';
    show(`${isPackagingNote({ type }) ? 'Packaging note' : label} registered`);
    // The session may have ended while the stock was being checked.
    if (navigation.isFocused()) router.replace({ pathname, params: { id } });
  });

  return { register: run, busy, refusal, dismissRefusal: () => setRefusal(null) };
}
