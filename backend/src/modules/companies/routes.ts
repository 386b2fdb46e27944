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
        body: erpSettingsSchema.meta({
          examples: [
            { address: '5 Quay Road, Cork', marginType: 'commercial', minMarginPct: '10' },
          ],
        }),
        response: { 200: companySettingsSchema },
      },
    },
    (request) => changeSettings(companyOf(request), request.body),
  );
};
