import { router } from 'expo-router';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Plate } from '@/components/Plate';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { readOpenRequirements } from '@/data/documents/lists';
import { startGoodsReceipt } from '@/data/drafts/startGoodsReceipt';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';
import { useStore } from '@/hooks/useStore';
import { documentIcons } from '@/widgets/documents/documentLooks';
import { WhenRead } from '@/widgets/WhenRead';

const LATEST = 10;

export function RequirementSheet({ onClose }: { onClose: () => void }) {
  const store = useStore();
  const format = useFormat();
  const read = useRead(['openRequirements'], (db) => readOpenRequirements(db, LATEST));
  const requirements = read.data ?? [];

  // The filled draft takes the place of the empty one, which is deleted as its screen goes.
  const start = useAction(async (requirementId: string) => {
    const id = await startGoodsReceipt(store, requirementId);
    router.replace({ pathname: '/documents/[id]/edit', params: { id } });
  });

  return (
    <BottomSheet
      title="Which requirement?"
      subtitle={requirements.length > 0 ? 'You can change its lines afterwards.' : undefined}
      onClose={onClose}
      footer={<Button label="Cancel" variant="secondary" onPress={onClose} />}
    >
      {requirements.length > 0 ? (
        <RowGroup>
          {requirements.map(({ id, type, number, issueDate }) => (
            <Row
              key={id}
              leading={<Plate icon={documentIcons[type]} />}
              title={number}
              subtitle={`Asked for on ${format.shortDay(issueDate)}`}
              onPress={() => start.run(id)}
            />
          ))}
        </RowGroup>
      ) : (
        <WhenRead read={read} subject="The requirements">
          <Text tone="second">
            No requirement is waiting for its goods. Add or scan the goods instead.
          </Text>
        </WhenRead>
      )}
    </BottomSheet>
  );
}
