import { acknowledgementSchema, sentCashEntrySchema } from '@vanround/domain';

import type { Routes } from '../../http/routes';
import { envelopeOf } from '../feed/envelope';
import { createIntake } from '../feed/intake';
import { bookCashEntries } from './service';

export const cashRoutes: Routes = async (app) => {
  const take = createIntake('cash', bookCashEntries);

  app.post(
    '/cash',
    {
      schema: {
        summary: 'Send a cash receipt or payout',
        body: sentCashEntrySchema,
        response: { 200: acknowledgementSchema },
      },
    },
    (request) => take({ ...envelopeOf(request), id: request.body.id, item: request.body }),
  );
};
