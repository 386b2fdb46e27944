import { decimal, type DocumentLine } from '@vanround/domain';

import { Badge } from '@/components/Badge';
import { Cluster } from '@/components/Cluster';
import { useFormat } from '@/hooks/useFormat';

/** What has lowered a line's price. */
export function LineBadges({ line }: { line: DocumentLine }) {
  const { percent } = useFormat();
  const hasRebate = decimal(line.rebatePct).gt(0);
  const hasDiscount = decimal(line.discountPct).gt(0);
  if (!hasRebate && !hasDiscount && !line.promotionName) return null;

  return (
    <Cluster>
      {hasRebate && <Badge label={`${percent(line.rebatePct)} rebate`} tone="info" />}
      {hasDiscount && <Badge label={`${percent(line.discountPct)} discount`} tone="action" />}
      {line.promotionName ? <Badge label={line.promotionName} icon="tag" tone="good" /> : null}
    </Cluster>
  );
}
