import { idField, stockLevelSchema } from '@vanround/domain';
import { z } from 'zod';

import { repOf } from '../../http/access';
import type { Routes } from '../../http/routes';
import { readStock } from './service';

export const stockRoutes: Routes = async (app) => {
  app.get(
    '/stock',
    {
      schema: {
        summary: "Read all the stock of the rep's warehouse",
        querystring: z.object({ warehouseId: idField.optional() }),
        response: { 200: z.array(stockLevelSchema) },
      },
    },
    (request) => readStock(repOf(request), request.query.warehouseId),
  );
};
