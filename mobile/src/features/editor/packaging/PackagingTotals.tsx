import { Text } from '@/components/Text';
import type { Draft } from '@/data/drafts/types';
import { useFormat } from '@/hooks/useFormat';

export function PackagingTotals({ draft }: { draft: Draft }) {
  const { money } = useFormat();

  return (
    <>
      <Text variant="caption" tone="third">
        Deposit value
      </Text>
      <Text variant="largeFigure">{money(draft.totalGross)}</Text>
    </>
  );
}
