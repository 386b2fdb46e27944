import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

/** Stands where a section of the report would have had no rows. */
export function NothingCard({ text }: { text: string }) {
  return (
    <Card variant="recessed">
      <Text tone="second">{text}</Text>
    </Card>
  );
}
