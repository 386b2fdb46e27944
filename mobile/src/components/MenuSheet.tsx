import { StyleSheet, View } from 'react-native';

import type { Action } from '@/components/action';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/icons';
import { Plate } from '@/components/Plate';
import { Row } from '@/components/Row';
import { CARD_PADDING } from '@/theme/metrics';

export interface MenuItem extends Action {
  icon: IconName;
  description?: string;
  /** Drawn in red. List it last. */
  destructive?: boolean;
}

interface Props {
  title: string;
  subtitle?: string;
  items: readonly MenuItem[];
  /** Also called just before the chosen item's `onPress`. */
  onClose: () => void;
}

export function MenuSheet({ title, subtitle, items, onClose }: Props) {
  return (
    <BottomSheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      footer={<Button label="Cancel" variant="secondary" onPress={onClose} />}
    >
      <View style={styles.items}>
        {items.map((item, index) => (
          <Row
            key={index}
            leading={<Plate icon={item.icon} tone={item.destructive ? 'bad' : 'action'} />}
            title={item.label}
            titleTone={item.destructive ? 'bad' : 'main'}
            subtitle={item.description}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  items: { marginHorizontal: -CARD_PADDING },
});
