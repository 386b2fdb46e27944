import { documentSchema } from '@vanround/domain';
import { useState } from 'react';

import { FormSheet } from '@/components/FormSheet';
import { TextField } from '@/components/TextField';
import { changeHeader } from '@/data/drafts/changeHeader';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';
import { problemWith } from '@/utils/problemWith';

import type { DraftSheetProps } from '../types';

export function NoteSheet({ draft, onClose }: DraftSheetProps) {
  const store = useStore();
  const [typed, setTyped] = useState(draft.note);
  const note = typed.trim();
  const problem = problemWith(documentSchema.shape.note, note);

  const save = useAction(async () => {
    if (problem) return;
    await changeHeader(store, draft.id, { note });
    onClose();
  });

  return (
    <FormSheet
      title="Note"
      subtitle="It goes to the office with the document."
      isChanged={note !== draft.note}
      busy={save.busy}
      onSave={save.run}
      onClose={onClose}
    >
      <TextField
        label="Note"
        hideLabel
        multiline
        autoFocus
        value={typed}
        onChangeText={setTyped}
        error={problem}
      />
    </FormSheet>
  );
}
