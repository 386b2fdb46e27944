import { Text } from '@/components/Text';
import type { Draft } from '@/data/drafts/types';
import { useFormat } from '@/hooks/useFormat';

export function SaleTotals({ draft }: { draft: Draft }) {
  const { money } = useFormat();

  return (
    <>
      <Text variant="caption" tone="third">
        {`Net ${money(draft.totalNet)} · VAT ${money(draft.totalVat)}`}
      </Text>
      <Text variant="largeFigure" aria-label={`Total ${money(draft.totalGross)}`}>
        {money(draft.totalGross)}
      </Text>
    </>
  );
}
