import { companySettingsSchema, erpSettingsSchema } from '@vanround/domain';

import { companyOf } from '../../http/access';
import type { Routes } from '../../http/routes';
import { changeSettings } from './service';

export const companyRoutes: Routes = async (app) => {
  app.patch(
    '/erp/settings',
    {
      schema: {
        summary: "Change the company's settings",
        body: erpSettingsSchema,
        response: { 200: companySettingsSchema },
      },
    },
    (request) => changeSettings(companyOf(request), request.body),
  );
};
