import type { FastifyInstance } from 'fastify';

/** Otherwise a request that ends during a shutdown keeps its connection, and the process, alive. */
export function closeConnectionsWhenStopping(app: FastifyInstance): void {
  let isStopping = false;
  app.addHook('preClose', async () => {
    isStopping = true;
  });
  app.addHook('onSend', async (_request, reply) => {
    if (isStopping) reply.header('connection', 'close');
  });
}
