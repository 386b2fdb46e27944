import { useAccount } from './useAccount';

/** The name of the warehouse that the rep sells from. */
export function useVanName(): string {
  const { user, warehouses } = useAccount();
  return warehouses.find(({ id }) => id === user.warehouseId)?.name ?? 'No van';
}
