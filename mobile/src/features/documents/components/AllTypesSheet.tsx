import { DOCUMENT_TYPE_NAMES, DOCUMENT_TYPES, groupBy, type DocumentType } from '@vanround/domain';
import { useWindowDimensions, View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Cluster } from '@/components/Cluster';
import { Plate } from '@/components/Plate';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { startDraft } from '@/data/drafts/startDraft';
import { makeStyles } from '@/theme/makeStyles';
import { radius, spacing, TOUCH_SIZE } from '@/theme/metrics';
import { documentIcons, documentPurposes } from '@/widgets/documents/documentLooks';
import { useStartDocument } from '@/widgets/documents/useStartDocument';

const GROUP_TITLES = {
  sold: 'Sell',
  returned: 'Sell',
  packaging: 'Packaging',
  moved: 'Stock',
  counted: 'Stock',
};
const GROUPS = groupBy(DOCUMENT_TYPE_NAMES, (type) => GROUP_TITLES[DOCUMENT_TYPES[type].lines]);

/** Two share a line of the narrowest phone, until the text is set larger. */
const NARROWEST_TILE = 134;

/** Starts a document of any type. All eleven are in sight at once, even on a small phone. */
export function AllTypesSheet({ onClose }: { onClose: () => void }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const start = useStartDocument(startDraft);

  function renderTile(type: DocumentType) {
    return (
      <Touchable
        key={type}
        accessibilityHint={documentPurposes[type]}
        onPress={() => {
          onClose();
          void start.run({ type });
        }}
        style={[styles.tile, { flexBasis: NARROWEST_TILE * fontScale }]}
      >
        <Plate icon={documentIcons[type]} />
        <Text variant="label" style={styles.label}>
          {DOCUMENT_TYPES[type].label}
        </Text>
      </Touchable>
    );
  }

  return (
    <BottomSheet
      title="New document"
      onClose={onClose}
      footer={<Button label="Cancel" variant="secondary" onPress={onClose} />}
    >
      {[...GROUPS].map(([title, types]) => (
        <View key={title} style={styles.group}>
          <Text role="heading" variant="overline" tone="third">
            {title}
          </Text>
          <Cluster>{types.map(renderTile)}</Cluster>
        </View>
      ))}
    </BottomSheet>
  );
}

const useStyles = makeStyles((colors) => ({
  group: { gap: spacing.xs },
  tile: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 6,
    borderRadius: radius.smallCard,
    borderWidth: 1,
    borderColor: colors.border,
  },
  label: { flex: 1 },
}));
