import type { Decimal } from '@vanround/domain';

import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';

export function TotalRow({ label, amount }: { label: string; amount: Decimal }) {
  const { money } = useFormat();

  return <Row title={label} trailing={<Text variant="figure">{money(amount)}</Text>} />;
}
