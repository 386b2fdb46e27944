import { erpPackagingSchema, pulledPackagingSchema, type ErpPackaging } from '@vanround/domain';

import { isAnyOf } from '../../db/sql';
import { storeBatch, type PushedSet } from '../erp/batches';
import { figures } from '../figures/tables';
import { hasFigure } from '../figures/values';
import { refuseSharedIds } from '../stock/sharedIds';
import { everyRep, type PulledSet } from '../sync/pages';
import { packagings } from './tables';

export const pulledPackagings: PulledSet = {
  table: packagings,
  itemSchema: pulledPackagingSchema,
  computedFields: () => ({ withdrawn: packagings.deleted }),
  isVisibleTo: everyRep,
  isHeldBy: (rep) =>
    hasFigure(rep.company, packagings.id, isAnyOf(figures.figure, ['stock', 'packaging'])),
};

export const pushedPackagings: PushedSet<ErpPackaging> = {
  table: packagings,
  itemSchema: erpPackagingSchema,
  example: { id: 'CRATE', name: 'Bottle crate', depositNet: '4.00' },
  store: (company, batch) =>
    company.write(async (write) => {
      await refuseSharedIds(write, 'packagings', batch.items);
      return storeBatch(write, packagings, batch, 'packagings');
    }),
};
