import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { deleteDraftIfEmpty } from '@/data/drafts/deleteDraft';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';

/** However the rep leaves the editor, an empty draft doesn't stay behind. */
export function useEmptyDraftRemoval(draftId: string) {
  const navigation = useNavigation();
  const store = useStore();
  const removal = useAction(() => deleteDraftIfEmpty(store, draftId));
  const remove = useEffectEvent(removal.run);

  useEffect(() => navigation.addListener('beforeRemove', () => void remove()), [navigation]);
}
