import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';

export function NotYetSheet({ reason, onClose }: { reason: string; onClose: () => void }) {
  return (
    <BottomSheet
      title="This can’t be registered yet"
      onClose={onClose}
      footer={<Button label="Back to the draft" onPress={onClose} />}
    >
      <Text tone="second">{reason}</Text>
    </BottomSheet>
  );
}
