import { router } from 'expo-router';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { deleteDraft } from '@/data/drafts/deleteDraft';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';

import type { DraftSheetProps } from '../types';

export function DeleteDraftSheet({ draft, onClose }: DraftSheetProps) {
  const store = useStore();
  const deletion = useAction(async () => {
    await deleteDraft(store, draft.id);
    if (router.canGoBack()) router.back();
  });

  return (
    <ConfirmSheet
      title="Delete this draft?"
      message="Its lines will be lost. It has no number yet, so stock and money stay as they are."
      confirmLabel="Delete draft"
      destructive
      busy={deletion.busy}
      onConfirm={deletion.run}
      onClose={onClose}
    />
  );
}
