import { PRICE_MODE_LABELS, type PriceMode } from '@vanround/domain';

import { ChoiceSheet } from '@/components/ChoiceSheet';
import { changeHeader } from '@/data/drafts/changeHeader';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';

import type { DraftSheetProps } from '../types';

const OPTIONS = [
  { value: 'net', label: PRICE_MODE_LABELS.net, description: 'VAT is added to each line' },
  { value: 'gross', label: PRICE_MODE_LABELS.gross, description: 'Prices include VAT' },
] as const;

export function PriceModeSheet({ draft, onClose }: DraftSheetProps) {
  const store = useStore();
  const change = useAction((priceMode: PriceMode) => changeHeader(store, draft.id, { priceMode }));

  return (
    <ChoiceSheet
      title="Price mode"
      options={OPTIONS}
      value={draft.priceMode}
      onChange={change.run}
      onClose={onClose}
    />
  );
}
