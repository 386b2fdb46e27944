import { acceptedInExcess, decimal, heldAfter } from '@vanround/domain';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import type { SwapKind, SwapSide } from '@/data/packaging/readSwap';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme/metrics';
import { InVan } from '@/widgets/documents/InVan';

import { SIDES } from '../sides';

interface Props {
  kind: SwapKind;
  onStep: (side: SwapSide, by: 1 | -1) => void;
  onType: (side: SwapSide) => void;
}

export function KindCard({ kind, onStep, onType }: Props) {
  const { money, number } = useFormat();
  const isShort = kind.issued > 0 && decimal(kind.inVan).lt(kind.issued);
  const excess = acceptedInExcess(kind);

  function renderSide(side: SwapSide) {
    const { verb, quantity } = SIDES[side];
    return (
      <View style={styles.side}>
        <Text variant="overline" tone="third">
          {verb}
        </Text>
        <Stepper
          subject={`${kind.name} ${quantity}`}
          value={number(kind[quantity])}
          isAtLast={false}
          onStep={(by) => onStep(side, by)}
          onPressValue={() => onType(side)}
        />
      </View>
    );
  }

  return (
    <Card variant="outlined">
      <View style={styles.heading}>
        <View style={styles.names}>
          <Text variant="bodyStrong">{kind.name}</Text>
          <Text variant="caption" tone="third">
            {money(kind.deposit)} deposit · <InVan qty={kind.inVan} isShort={isShort} />
          </Text>
        </View>
        <Balance kind={kind} />
      </View>
      <Divider />
      <View style={styles.sides}>
        {renderSide('packagingOut')}
        {renderSide('packagingIn')}
      </View>
      {excess > 0 && (
        <Banner
          tone="waiting"
          icon="triangle-alert"
          message={`That is ${number(excess)} more than they hold. You can still register it.`}
        />
      )}
    </Card>
  );
}

function Balance({ kind }: { kind: SwapKind }) {
  const { number } = useFormat();
  const before = number(kind.held);
  const after = number(heldAfter(kind));
  const isSwapped = kind.issued > 0 || kind.accepted > 0;

  return (
    <View
      accessible
      aria-label={`${kind.name}: they hold ${before} now, and ${after} after this`}
      style={styles.balance}
    >
      <Text variant="overline" tone="third">
        They hold
      </Text>
      <View style={styles.beforeAndAfter}>
        <Text variant="figure" tone={isSwapped ? 'third' : 'main'}>
          {before}
        </Text>
        {isSwapped && (
          <>
            <Icon name="arrow-right" tone="third" size={16} />
            <Text variant="figure" tone="action">
              {after}
            </Text>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.md },
  names: { flex: 1 },
  balance: { alignItems: 'flex-end' },
  beforeAndAfter: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: 2 },
  side: { flexGrow: 1, alignItems: 'center' },
});
