import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import fastify, { type FastifyInstance } from 'fastify';

import { openDatabase, type Database } from './db/database';
import { admitErps, admitReps } from './http/access';
import { serveDocs } from './http/docs';
import { closeConnectionsWhenStopping } from './http/draining';
import { answerError, answerNotFound } from './http/errors';
import { refuseEndlessLists } from './http/listLimit';
import { applyZodSchemas } from './http/routes';
import { accountRoutes } from './modules/account/routes';
import { cashRoutes } from './modules/cash/routes';
import { companyRoutes } from './modules/companies/routes';
import { deviceRoutes } from './modules/devices/routes';
import { documentRoutes } from './modules/documents/routes';
import { pushRoutes } from './modules/erp/routes';
import { feedRoutes } from './modules/feed/routes';
import { healthRoutes } from './modules/health/routes';
import { serveLiveNotices } from './modules/live/sockets';
import { signInRoutes, signOutRoutes } from './modules/sessions/routes';
import { stockRoutes } from './modules/stock/routes';
import { syncRoutes } from './modules/sync/routes';
import { taskRoutes } from './modules/tasks/routes';

const OPEN_ROUTES = [healthRoutes, signInRoutes];
const REP_ROUTES = [
  signOutRoutes,
  accountRoutes,
  deviceRoutes,
  syncRoutes,
  stockRoutes,
  taskRoutes,
  documentRoutes,
  cashRoutes,
];
const ERP_ROUTES = [pushRoutes, companyRoutes, feedRoutes];

const MAX_REQUEST_BYTES = 4 * 1024 * 1024;
// An ERP's id has up to 100 characters, and escaping can make nine of each.
const MAX_PARAM_LENGTH = 900;

interface AppOptions {
  databaseUrl: string;
  poolSize?: number;
  logLevel?: string;
}

export function buildApp({
  databaseUrl,
  poolSize,
  logLevel = 'info',
}: AppOptions): FastifyInstance {
  const app: FastifyInstance = fastify({
    // PostgreSQL quotes the row's values in these two fields.
    logger: { level: logLevel, redact: ['err.detail', 'err.where'] },
    bodyLimit: MAX_REQUEST_BYTES,
    routerOptions: { maxParamLength: MAX_PARAM_LENGTH },
    frameworkErrors: answerError,
  });
  const database = openDatabase(databaseUrl, {
    poolSize,
    onConnectionLost: ({ message }) =>
      app.log.warn({ reason: message }, 'lost a database connection'),
  });
  app.addHook('onClose', () => database.close());
  closeConnectionsWhenStopping(app);

  app.setErrorHandler(answerError);
  app.setNotFoundHandler(answerNotFound);
  // Upgrading would break /docs wherever the backend is reached over plain HTTP.
  app.register(helmet, {
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  refuseEndlessLists(app);
  applyZodSchemas(app);
  serveDocs(app);
  serveRoutes(app, database);
  serveLiveNotices(app, database);
  return app;
}

function serveRoutes(app: FastifyInstance, database: Database) {
  for (const routes of OPEN_ROUTES) app.register(routes, { database });

  app.register(async (scope) => {
    admitReps(scope, database);
    for (const routes of REP_ROUTES) scope.register(routes);
  });

  app.register(async (scope) => {
    admitErps(scope, database);
    for (const routes of ERP_ROUTES) scope.register(routes);
  });
}
