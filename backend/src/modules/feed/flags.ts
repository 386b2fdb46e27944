import type { Movement } from '@vanround/domain';

/** Work done offline has already happened, so it is taken, with a flag for what changed meanwhile. */
export type Flag =
  | 'customerDeleted'
  | 'customerReassigned'
  | 'taskDeleted'
  | 'taskReassigned'
  | 'requiredStepsOpen'
  | 'stepsRemoved'
  | 'productDeleted'
  | 'priceDiffers'
  | 'stockShort'
  | 'cashShort'
  | 'warehouseChanged'
  | 'numberRepeated'
  | 'receiptRejected'
  | 'originalMissing';

/** For the movements of one item that took more than their figure held. */
export function shortageFlags(overdrawing: Movement[]): Flag[] {
  const flags: Flag[] = [];
  if (overdrawing.some(({ figure }) => figure === 'stock')) flags.push('stockShort');
  if (overdrawing.some(({ figure }) => figure === 'cash')) flags.push('cashShort');
  return flags;
}
