import cors from '@fastify/cors';
import { buildApp, migrate } from '@vanround/backend';

interface BackendOptions {
  databaseUrl: string;
  host?: string;
  port?: number;
}

export async function startBackend({ databaseUrl, host = '127.0.0.1', port = 0 }: BackendOptions) {
  await migrate(databaseUrl);

  const app = buildApp({ databaseUrl, logLevel: 'warn' });
  // Only the preview needs CORS, because the bundler serves it from another port.
  app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH'], maxAge: 7200 });
  try {
    const url = await app.listen({ host, port });
    return { url, app, stop: () => app.close() };
  } catch (error) {
    await app.close();
    throw error;
  }
}
