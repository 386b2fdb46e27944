import { deviceReplySchema, idField } from '@vanround/domain';
import { z } from 'zod';

import { repOf } from '../../http/access';
import type { Routes } from '../../http/routes';
import { registerDevice } from './service';

export const deviceRoutes: Routes = async (app) => {
  app.put(
    '/devices/:id',
    {
      schema: {
        summary: "Get an installation's series code",
        params: z.object({ id: idField }),
        response: { 200: deviceReplySchema },
      },
    },
    async (request) => ({ seriesCode: await registerDevice(repOf(request), request.params.id) }),
  );
};
