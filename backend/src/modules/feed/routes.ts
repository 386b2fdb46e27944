import { feedItemSchema, feedPageSchema, rejectionSchema } from '@vanround/domain';
import { z } from 'zod';

import { companyOf } from '../../http/access';
import type { Routes } from '../../http/routes';
import { readFeed } from './reads';
import { acceptFeedItem, rejectFeedItem } from './verdicts';

const feedIdParam = z.coerce.number('Must be the id of a feed item').int().min(0);

const feedQuerySchema = z.object({
  after: feedIdParam.default(0).describe('The `next` of the page before'),
  limit: z.coerce.number().int().min(1).max(1000).default(500),
});

const verdictSchema = feedItemSchema.pick({ id: true, status: true });

export const feedRoutes: Routes = async (app) => {
  app.get(
    '/erp/feed',
    {
      schema: {
        summary: 'Read what reps have sent, oldest first',
        querystring: feedQuerySchema,
        response: { 200: feedPageSchema },
      },
    },
    (request) => readFeed(companyOf(request), request.query.after, request.query.limit),
  );

  app.post(
    '/erp/feed/:id/accept',
    {
      schema: {
        summary: 'Say that the ERP has booked an item',
        params: z.object({ id: feedIdParam }),
        response: { 200: verdictSchema },
      },
    },
    async (request) => {
      await acceptFeedItem(companyOf(request), request.params.id);
      return { id: request.params.id, status: 'accepted' } as const;
    },
  );

  app.post(
    '/erp/feed/:id/reject',
    {
      schema: {
        summary: 'Reject a document, which undoes its effects',
        params: z.object({ id: feedIdParam }),
        body: rejectionSchema.meta({ examples: [{ reason: 'The account is on hold.' }] }),
        response: { 200: verdictSchema },
      },
    },
    async (request) => {
      await rejectFeedItem(companyOf(request), request.params.id, request.body.reason);
      return { id: request.params.id, status: 'rejected' } as const;
    },
  );
};
