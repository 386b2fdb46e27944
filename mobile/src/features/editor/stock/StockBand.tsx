import { DOCUMENT_TYPES } from '@vanround/domain';

import { BandSelect } from '@/components/BandSelect';
import { Cluster } from '@/components/Cluster';
import { useVanName } from '@/hooks/useVanName';

import type { DraftPartProps } from '../types';
import { useOtherWarehouses } from './useOtherWarehouses';

export function StockBand({ draft, onOpen }: DraftPartProps) {
  const warehouses = useOtherWarehouses();
  const chosen = warehouses.find((warehouse) => warehouse.id === draft.otherWarehouseId);

  const van = { value: useVanName() };
  const other =
    warehouses.length > 0
      ? { value: chosen?.name ?? 'Choose', onPress: () => onOpen('warehouse') }
      : { value: 'The office' };
  const loadsVan = DOCUMENT_TYPES[draft.type].otherWarehouse === 'source';

  return (
    <Cluster>
      <BandSelect label="From" wide={loadsVan} {...(loadsVan ? other : van)} />
      <BandSelect label="To" wide={!loadsVan} {...(loadsVan ? van : other)} />
    </Cluster>
  );
}
