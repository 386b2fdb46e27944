import { DOCUMENT_TYPES } from '@vanround/domain';

import { ChoiceSheet } from '@/components/ChoiceSheet';
import { changeHeader } from '@/data/drafts/changeHeader';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';

import type { DraftSheetProps } from '../types';
import { useOtherWarehouses } from './useOtherWarehouses';

export function WarehouseSheet({ draft, onClose }: DraftSheetProps) {
  const store = useStore();
  const warehouses = useOtherWarehouses();
  const change = useAction((otherWarehouseId: string) =>
    changeHeader(store, draft.id, { otherWarehouseId }),
  );

  return (
    <ChoiceSheet
      title={DOCUMENT_TYPES[draft.type].otherWarehouse === 'source' ? 'Load from' : 'Unload to'}
      options={warehouses.map(({ id, name }) => ({ value: id, label: name }))}
      value={draft.otherWarehouseId}
      onChange={change.run}
      onClose={onClose}
    />
  );
}
