import { decimal, type Decimal, type DocumentLine } from '@vanround/domain';

import { Badge } from '@/components/Badge';
import { Cluster } from '@/components/Cluster';
import { useFormat } from '@/hooks/useFormat';

export function RebateBadge({ percent }: { percent: Decimal }) {
  const format = useFormat();
  if (decimal(percent).eq(0)) return null;

  return <Badge label={`${format.percent(percent)} rebate`} tone="info" />;
}

/** What has lowered a line's price. */
export function LineBadges({ line }: { line: DocumentLine }) {
  const { percent } = useFormat();
  const hasRebate = decimal(line.rebatePct).gt(0);
  const hasDiscount = decimal(line.discountPct).gt(0);
  if (!hasRebate && !hasDiscount && !line.promotionName) return null;

  return (
    <Cluster>
      <RebateBadge percent={line.rebatePct} />
      {hasDiscount && <Badge label={`${percent(line.discountPct)} discount`} tone="action" />}
      {line.promotionName ? <Badge label={line.promotionName} icon="tag" tone="good" /> : null}
    </Cluster>
  );
}
