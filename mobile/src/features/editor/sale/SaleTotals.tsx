import { Text } from '@/components/Text';
import type { Draft } from '@/data/drafts/types';
import { useFormat } from '@/hooks/useFormat';
import { useIsCramped } from '@/widgets/documents/useIsCramped';

export function SaleTotals({ draft }: { draft: Draft }) {
  const { money } = useFormat();
  // Two short lines keep Register beside the totals.
  const separator = useIsCramped() ? '\n' : ' · ';

  return (
    <>
      <Text variant="caption" tone="third">
        {`Net ${money(draft.totalNet)}${separator}VAT ${money(draft.totalVat)}`}
      </Text>
      <Text variant="largeFigure" aria-label={`Total ${money(draft.totalGross)}`}>
        {money(draft.totalGross)}
      </Text>
    </>
  );
}
