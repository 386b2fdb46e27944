import { Card } from '@/components/Card';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';

import type { Notes } from '../useNotes';

function statusOf({ text, isStored, error }: Notes): string | undefined {
  if (error) return 'Not saved';
  if (!isStored) return 'Saving…';
  return text ? 'Saved' : undefined;
}

export function NotesField({ notes }: { notes: Notes }) {
  return (
    <>
      <SectionHeading icon="notebook-pen" title="Notes" detail={statusOf(notes)} />
      <TextField
        label="Notes"
        hideLabel
        multiline
        placeholder="For the office, or for your next visit"
        value={notes.text}
        error={notes.error}
        onChangeText={notes.save}
      />
    </>
  );
}

export function FinishedNotes({ text }: { text: string }) {
  return (
    <>
      <SectionHeading icon="notebook-pen" title="Notes" />
      <Card variant="outlined">
        {text.trim() ? (
          <Text selectable>{text}</Text>
        ) : (
          <Text tone="third">No notes were made.</Text>
        )}
      </Card>
    </>
  );
}
