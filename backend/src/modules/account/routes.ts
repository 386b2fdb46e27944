import { accountSchema } from '@vanround/domain';

import { repOf } from '../../http/access';
import type { Routes } from '../../http/routes';
import { readAccount } from './service';

export const accountRoutes: Routes = async (app) => {
  app.get(
    '/account',
    { schema: { summary: 'Read the rep and their company', response: { 200: accountSchema } } },
    (request) => readAccount(repOf(request)),
  );
};
