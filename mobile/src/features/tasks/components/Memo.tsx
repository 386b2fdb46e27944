import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

/** Something written earlier for the rep to read. A blank one takes no room. */
export function Memo({ heading, text }: { heading: string; text: string }) {
  if (!text.trim()) return null;

  return (
    <Card variant="recessed">
      <Text role="heading" variant="overline" tone="third">
        {heading}
      </Text>
      <Text selectable tone="second">
        {text.trim()}
      </Text>
    </Card>
  );
}
