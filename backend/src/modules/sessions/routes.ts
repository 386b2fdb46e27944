import { credentialsSchema, loginReplySchema } from '@vanround/domain';

import { repOf } from '../../http/access';
import type { OpenRoutes, Routes } from '../../http/routes';
import { endSession } from './service';
import { signIn } from './signIn';

export const signInRoutes: OpenRoutes = async (app, { database }) => {
  app.post(
    '/auth/login',
    {
      schema: {
        summary: 'Sign in',
        tags: ['Phone'],
        body: credentialsSchema,
        response: { 200: loginReplySchema },
      },
    },
    (request) => signIn(database.db, request.body),
  );
};

export const signOutRoutes: Routes = async (app) => {
  app.post('/auth/logout', { schema: { summary: 'End the session' } }, async (request) => {
    await endSession(repOf(request));
    return {};
  });
};
