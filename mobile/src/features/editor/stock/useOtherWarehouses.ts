import type { Warehouse } from '@vanround/domain';

import { useAccount } from '@/hooks/useAccount';

export function useOtherWarehouses(): Warehouse[] {
  const { warehouses, user } = useAccount();
  return warehouses.filter((warehouse) => warehouse.id !== user.warehouseId);
}
