import { acknowledgementSchema, sentDocumentSchema } from '@vanround/domain';

import type { Routes } from '../../http/routes';
import { envelopeOf } from '../feed/envelope';
import { createIntake } from '../feed/intake';
import { bookDocuments } from './service';

export const documentRoutes: Routes = async (app) => {
  const take = createIntake('document', bookDocuments);

  app.post(
    '/documents',
    {
      schema: {
        summary: 'Send a registered document',
        body: sentDocumentSchema,
        response: { 200: acknowledgementSchema },
      },
    },
    (request) => take({ ...envelopeOf(request), id: request.body.id, item: request.body }),
  );
};
