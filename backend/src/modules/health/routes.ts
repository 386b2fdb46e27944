import { sql } from 'drizzle-orm';

import type { OpenRoutes } from '../../http/routes';

export const healthRoutes: OpenRoutes = async (app, { database }) => {
  app.get(
    '/health',
    { schema: { summary: 'Answers 200 while the database does', tags: ['Operations'] } },
    async () => {
      await database.db.execute(sql`select 1`);
      return { status: 'ok' };
    },
  );
};
