import type { Shortage } from '@vanround/domain';

import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useFormat } from '@/hooks/useFormat';

interface Props {
  shortages: Shortage[];
  stockUnverified: boolean;
  /** Some of what is short is a promotion's gift, whose line the rep can't change. */
  lacksFreeGoods?: boolean;
  onClose: () => void;
}

export function ShortageSheet({ shortages, stockUnverified, lacksFreeGoods, onClose }: Props) {
  const { quantity } = useFormat();

  return (
    <BottomSheet
      title="Not enough stock"
      subtitle="Lower or remove these lines, then register again."
      onClose={onClose}
      footer={<Button label="Back to the draft" onPress={onClose} />}
    >
      <RowGroup>
        {shortages.map((item) => (
          <Row
            key={item.productId}
            title={item.name}
            subtitle={`Wanted ${quantity(item.wanted, item)} · available ${quantity(item.available, item)}`}
            trailing={<Badge tone="bad" label={`${quantity(item.short, item)} short`} />}
          />
        ))}
      </RowGroup>
      {lacksFreeGoods && (
        <Banner
          tone="info"
          icon="tag"
          message="Free goods need stock too. To drop them, lower the line that earns them."
        />
      )}
      {stockUnverified && (
        <Banner
          tone="waiting"
          icon="wifi-off"
          message="The office couldn’t be reached, so these are the phone’s own figures."
        />
      )}
    </BottomSheet>
  );
}
