import { decimal, differenceOf, toQuantity, type DocumentLine } from '@vanround/domain';

import { Badge } from '@/components/Badge';
import { useFormat } from '@/hooks/useFormat';

export function DifferenceBadge({ line }: { line: DocumentLine }) {
  const format = useFormat();
  const difference = decimal(differenceOf(line));
  const size = format.quantity(toQuantity(difference.abs()), line);

  if (difference.lt(0)) return <Badge tone="bad" label={`${size} short`} />;
  if (difference.gt(0)) return <Badge tone="waiting" label={`${size} over`} />;
  return <Badge tone="good" icon="check" label="Matches" />;
}
