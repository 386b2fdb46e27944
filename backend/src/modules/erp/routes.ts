import { erpBatchSchema } from '@vanround/domain';

import { companyOf } from '../../http/access';
import type { Routes } from '../../http/routes';
import { pushBatch, pushCountsSchema } from './batches';
import { PUSHED_SETS } from './sets';

const MAX_BATCH_BYTES = 64 * 1024 * 1024;

export const pushRoutes: Routes = async (app) => {
  for (const [name, set] of Object.entries(PUSHED_SETS)) {
    app.post(
      `/erp/${name}`,
      {
        bodyLimit: MAX_BATCH_BYTES,
        schema: {
          summary: `Add, change and delete ${name}`,
          description: 'All or nothing. A field that is left out keeps its stored value.',
          body: erpBatchSchema(set.itemSchema),
          response: { 200: pushCountsSchema },
        },
      },
      (request) => pushBatch(companyOf(request), set, request.body),
    );
  }
};
