import { Text } from '@/components/Text';
import type { Draft } from '@/data/drafts/types';
import { useFormat } from '@/hooks/useFormat';

export function CountTotals({ draft: { lines } }: { draft: Draft }) {
  const { number } = useFormat();
  const counted = lines.filter((line) => line.countState === 'counted');

  return (
    <>
      <Text variant="caption" tone="third">
        Counted
      </Text>
      <Text variant="largeFigure">
        {lines.length > 0 ? `${number(counted.length)} of ${number(lines.length)}` : 'None yet'}
      </Text>
    </>
  );
}
