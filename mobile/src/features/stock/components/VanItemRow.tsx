import { decimal } from '@vanround/domain';
import { memo } from 'react';

import { Badge } from '@/components/Badge';
import { Plate } from '@/components/Plate';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import type { VanItem } from '@/data/stock/vanItems';
import { useFormat } from '@/hooks/useFormat';

import { describePrice } from '../stockCaptions';

interface Props {
  item: VanItem;
  onPress: (item: VanItem) => void;
}

export const VanItemRow = memo(function VanItemRow({ item, onPress }: Props) {
  const format = useFormat();
  const qty = decimal(item.qty);

  return (
    <Row
      leading={
        <Plate
          icon={item.isPackaging ? 'boxes' : 'package'}
          tone={qty.gt(0) ? 'action' : 'neutral'}
        />
      }
      title={item.name}
      subtitle={describePrice(item, format)}
      trailing={
        <>
          <Text variant="amount">{format.quantity(item.qty, item)}</Text>
          {qty.lt(0) ? (
            <Badge label="Count it" tone="bad" />
          ) : (
            <Text variant="caption" tone="third">
              {format.money(item.value)}
            </Text>
          )}
        </>
      }
      onPress={() => onPress(item)}
    />
  );
});
