import { router } from 'expo-router';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { readDraft } from '@/data/drafts/readDraft';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { WhenRead } from '@/widgets/WhenRead';

import { Editor } from './components/Editor';
import { useEmptyDraftRemoval } from './useEmptyDraftRemoval';

export function EditorScreen({ id }: { id: string }) {
  const today = useToday();
  const read = useRead(['draft', id, today], (db) => readDraft(db, id, today));
  useEmptyDraftRemoval(id);

  const draft = read.error ? null : read.data;

  if (draft) return <Editor key={draft.id} draft={draft} />;
  return (
    <Screen title="Draft">
      <WhenRead read={read} subject="The draft">
        <EmptyState
          icon="search-x"
          title="This is no longer a draft"
          message="It has been registered or deleted."
          action={{ label: 'See your documents', onPress: () => router.dismissTo('/documents') }}
        />
      </WhenRead>
    </Screen>
  );
}
