import type { PrintContext } from '../page';

export function warehouseName({ account }: PrintContext, id: string | null): string {
  return account.warehouses.find((warehouse) => warehouse.id === id)?.name ?? 'Not named';
}
