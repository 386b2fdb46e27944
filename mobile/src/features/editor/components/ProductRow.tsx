import { StyleSheet, View } from 'react-native';

import { Plate } from '@/components/Plate';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Draft } from '@/data/drafts/types';
import { CARD_PADDING, spacing } from '@/theme/metrics';

import type { LineChanges } from '../useLineChanges';
import { LineStepper } from './LineStepper';

interface Props {
  product: { productId: string; name: string };
  caption: string;
  draft: Draft;
  changes: LineChanges;
}

/** One tap adds the product. From then on the row holds its line's stepper. */
export function ProductRow({ product: { productId, name }, caption, draft, changes }: Props) {
  const line = draft.lines.find((added) => added.productId === productId && added.isEditable);

  const texts = (
    <View style={styles.texts}>
      <Text variant="rowTitle">{name}</Text>
      <Text variant="caption" tone="third">
        {caption}
      </Text>
    </View>
  );

  if (line) {
    return (
      <View style={styles.row}>
        {texts}
        <LineStepper line={line} changes={changes} />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`Add ${name}`}
      aria-valuetext={caption}
      onPress={() => changes.add(productId)}
      style={styles.row}
    >
      {texts}
      <Plate icon="plus" size="avatar" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: CARD_PADDING,
  },
  texts: { flex: 1, paddingVertical: spacing.md },
});
