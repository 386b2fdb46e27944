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
  onClose: () => void;
}

export function ShortageSheet({ shortages, stockUnverified, onClose }: Props) {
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
