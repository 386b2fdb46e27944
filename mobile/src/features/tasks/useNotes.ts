import { taskSchema, type Task } from '@vanround/domain';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { saveNotes } from '@/data/tasks/saveNotes';
import { useStore } from '@/hooks/useStore';
import { messageOf } from '@/utils/messageOf';
import { problemWith } from '@/utils/problemWith';

export interface Notes {
  text: string;
  isStored: boolean;
  /** Why the text on the screen is not the stored one. */
  error: string | null;
  /** Tells whether the text was stored. */
  save(text: string): Promise<boolean>;
}

/**
 * Stores every keystroke, with no timer that Back or a kill could cut short. Once the rep has typed,
 * the field shows their text rather than what is read back, so a sync can't move the cursor.
 */
export function useNotes(task: Task): Notes {
  const store = useStore();
  const [typed, setTyped] = useState<string | null>(null);
  const [stored, setStored] = useState<string | null>(null);
  const [saveError, setSaveError] = useState<string | null>(null);
  const text = typed ?? task.notes;

  // A screen that covers this one may be the same task, and change its notes.
  const isCovered = !useIsFocused();
  if (isCovered && typed !== null && typed === stored) {
    setTyped(null);
    setStored(null);
  }

  async function save(notes: string): Promise<boolean> {
    setTyped(notes);
    if (problemWith(taskSchema.shape.notes, notes)) return false;
    try {
      await saveNotes(store, { taskId: task.id, notes });
      setStored(notes);
      setSaveError(null);
      return true;
    } catch (error) {
      setSaveError(messageOf(error));
      return false;
    }
  }

  return {
    text,
    isStored: typed === stored,
    error: problemWith(taskSchema.shape.notes, text) ?? saveError,
    save,
  };
}
