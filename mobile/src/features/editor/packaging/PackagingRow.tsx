import { acceptedInExcess, DOCUMENT_TYPES, heldAfter, type PackagingSwap } from '@vanround/domain';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Cluster } from '@/components/Cluster';
import type { Draft, PricedLine } from '@/data/drafts/types';
import { useFormat } from '@/hooks/useFormat';
import { CARD_PADDING, spacing } from '@/theme/metrics';
import { InVan } from '@/widgets/documents/InVan';

import { ItemRow } from '../components/ItemRow';
import { LineStepper } from '../components/LineStepper';
import { isShort } from '../lineCaptions';
import type { LineChanges } from '../useLineChanges';

interface Props {
  line: PricedLine;
  draft: Draft;
  changes: LineChanges;
}

function swapOf(line: PricedLine, { type, customer }: Draft): PackagingSwap | null {
  if (!customer) return null;
  const leavesVan = DOCUMENT_TYPES[type].stock === 'down';
  return {
    held: customer.packagingBalance[line.productId] ?? 0,
    issued: leavesVan ? Number(line.qty) : 0,
    accepted: leavesVan ? 0 : Number(line.qty),
    deposit: line.unitNet,
  };
}

export function PackagingRow({ line, draft, changes }: Props) {
  const { money, number } = useFormat();
  const swap = swapOf(line, draft);
  const excess = swap ? acceptedInExcess(swap) : 0;

  return (
    <View>
      <ItemRow
        name={line.name}
        details={<InVan qty={line.inVan} isShort={isShort(line, draft.type)} />}
        onPress={() => changes.edit(line.id)}
      >
        <LineStepper line={line} changes={changes} />
      </ItemRow>
      <View style={styles.badges}>
        <Cluster>
          {swap && (
            <Badge
              tone="info"
              label={`They hold ${number(swap.held)} → ${number(heldAfter(swap))}`}
            />
          )}
          <Badge label={`${money(line.unitNet)} deposit each`} />
          {excess > 0 && (
            <Badge
              tone="waiting"
              icon="triangle-alert"
              label={`${number(excess)} more than they hold`}
            />
          )}
        </Cluster>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { paddingHorizontal: CARD_PADDING, paddingBottom: spacing.md },
});
