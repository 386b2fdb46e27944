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
  | 'warehouseChanged'
  | 'numberRepeated'
  | 'originalMissing';
