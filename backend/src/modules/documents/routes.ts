import {
  acknowledgementSchema,
  fiscalisationSchema,
  sentDocumentSchema,
  uuidField,
} from '@vanround/domain';
import { z } from 'zod';

import { repOf } from '../../http/access';
import type { Routes } from '../../http/routes';
import { envelopeOf } from '../feed/envelope';
import { createIntake, oneByOne } from '../feed/intake';
import { bookFiscalisation } from './fiscalisation';
import { markUndone } from './markUndone';
import { bookDocuments } from './service';

export const documentRoutes: Routes = async (app) => {
  const takeDocument = createIntake('document', bookDocuments);
  const takeFiscalisation = createIntake('fiscalisation', oneByOne(bookFiscalisation));

  app.post(
    '/documents',
    {
      schema: {
        summary: 'Send a registered document',
        body: sentDocumentSchema,
        response: { 200: acknowledgementSchema },
      },
    },
    (request) => takeDocument({ ...envelopeOf(request), id: request.body.id, item: request.body }),
  );

  app.post(
    '/documents/:id/fiscalisation',
    {
      schema: {
        summary: 'Report that a receipt was fiscalised',
        params: z.object({ id: uuidField }),
        body: fiscalisationSchema,
        response: { 200: acknowledgementSchema },
      },
    },
    (request) =>
      takeFiscalisation({ ...envelopeOf(request), id: request.params.id, item: request.body }),
  );

  app.post(
    '/documents/:id/undone',
    {
      schema: {
        summary: 'Confirm that a rejected document was undone',
        params: z.object({ id: uuidField }),
        response: { 200: acknowledgementSchema },
      },
    },
    async (request) => {
      await markUndone(repOf(request), request.params.id);
      return { id: request.params.id };
    },
  );
};
