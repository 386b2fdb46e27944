import { router } from 'expo-router';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { WhenRead } from '@/widgets/WhenRead';

import { DocumentDetail } from './components/DocumentDetail';
import { useDocument } from './useDocument';

export function DocumentScreen({ id }: { id: string }) {
  const read = useDocument(id);
  if (read.data) return <DocumentDetail {...read.data} />;

  return (
    <Screen title="Document">
      <WhenRead read={read} subject="The document">
        <EmptyState
          icon="search-x"
          title="This document is not on your phone"
          message="A phone downloads your last 90 days. The office has the older ones."
          action={{ label: 'See your documents', onPress: () => router.dismissTo('/documents') }}
        />
      </WhenRead>
    </Screen>
  );
}
