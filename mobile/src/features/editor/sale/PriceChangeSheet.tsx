import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { acceptNewPrices } from '@/data/drafts/acceptNewPrices';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useStore } from '@/hooks/useStore';

import type { DraftSheetProps } from '../types';

export function PriceChangeSheet({ draft, onClose }: DraftSheetProps) {
  const store = useStore();
  const { money } = useFormat();
  const accept = useAction(async () => {
    await acceptNewPrices(store, draft.id);
    onClose();
  });

  if (!draft.priceChange) return null;
  return (
    <BottomSheet
      title="Prices have changed"
      subtitle={`The total was ${money(draft.priceChange.totalBefore)} and is now ${money(draft.totalGross)}.`}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Not now" variant="secondary" grow={1} onPress={onClose} />
          <Button label="Accept new prices" grow={2} busy={accept.busy} onPress={accept.run} />
        </ButtonRow>
      }
    >
      <RowGroup>
        {draft.priceChange.lines.map((line) => (
          <Row
            key={line.id}
            title={line.name}
            subtitle={`Was ${money(line.before)}`}
            trailing={<Text variant="amount">{money(line.after)}</Text>}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
