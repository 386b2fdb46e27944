import { erpBatchSchema, MAX_BATCH_ITEMS, PUSHED_SET_NAMES } from '@vanround/domain';
import { z } from 'zod';

import { companyOf } from '../../http/access';
import { validatorFor, type Routes } from '../../http/routes';
import { pushBatch } from './push';
import { PUSHED_SETS } from './sets';

const MAX_BATCH_BYTES = 64 * 1024 * 1024;

// Strict, because overlooking a misspelt includesThrough would give wrong figures.
const uncheckedBatchSchema = erpBatchSchema(
  z.custom((item) => item instanceof Object, 'Must be an object'),
).strict();

const countsSchema = z.object({
  added: z.int(),
  changed: z.int(),
  unchanged: z.int(),
  deleted: z.int(),
});

export const pushRoutes: Routes = async (app) => {
  for (const set of PUSHED_SET_NAMES) {
    const { itemSchema, example } = PUSHED_SETS[set];
    app.post(
      `/erp/${set}`,
      {
        bodyLimit: MAX_BATCH_BYTES,
        config: { maxListLength: MAX_BATCH_ITEMS },
        // The items are left to the push, which checks them in the same way as a file's.
        validatorCompiler: () => validatorFor(uncheckedBatchSchema),
        schema: {
          summary: `Push ${set}`,
          description:
            'All or nothing. A field that is left out keeps its stored value, so only a new item needs every required field.',
          body: erpBatchSchema(itemSchema).meta({ examples: [{ items: [example] }] }),
          response: { 200: countsSchema },
        },
      },
      async (request) => {
        const result = await pushBatch(companyOf(request), { set, ...request.body });
        return { ...result, added: result.added.length, changed: result.changed.length };
      },
    );
  }
};
