import { decimal } from '@vanround/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import type { IconName } from '@/components/icons';
import { Plate } from '@/components/Plate';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import type { VanItem } from '@/data/stock/vanItems';
import { useFormat } from '@/hooks/useFormat';
import type { Tone } from '@/theme/colors';
import { useIsShortScreen } from '@/theme/useIsShortScreen';

import { shelfLooks } from '../shelfLooks';
import { bareQuantity, describePrice } from '../stockCaptions';

interface Props {
  item: VanItem;
  onPress: (item: VanItem) => void;
}

function plateOf({ qty, isPackaging, weighted }: VanItem): { icon: IconName; tone: Tone } {
  if (decimal(qty).lt(0)) return { icon: 'triangle-alert', tone: 'waiting' };
  if (decimal(qty).eq(0)) return shelfLooks.runOut;
  if (isPackaging) return shelfLooks.packaging;
  return weighted ? { ...shelfLooks.goods, icon: 'weight' } : shelfLooks.goods;
}

export const VanItemRow = memo(function VanItemRow({ item, onPress }: Props) {
  const format = useFormat();
  const isSmallPhone = useIsShortScreen();
  const { icon, tone } = plateOf(item);
  const qty = decimal(item.qty);

  return (
    <Row
      leading={<Plate icon={icon} tone={tone} size={isSmallPhone ? 'row' : 'card'} />}
      title={item.name}
      subtitle={describePrice(item, format)}
      trailing={
        <>
          <View style={styles.quantity}>
            <Text variant="figure" tone={qty.gt(0) ? 'main' : tone}>
              {bareQuantity(item, format)}
            </Text>
            <Text variant="overline" tone="third">
              {item.unit}
            </Text>
          </View>
          {qty.lt(0) && <Badge label="Count it" tone={tone} />}
        </>
      }
      onPress={() => onPress(item)}
    />
  );
});

const styles = StyleSheet.create({
  quantity: { alignItems: 'flex-end' },
});
