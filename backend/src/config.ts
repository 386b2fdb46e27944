import { z } from 'zod';

import { parseOrRefuse } from './refusals';

const DATABASE_URL_HINT = 'Must be an address such as postgres://user:password@localhost/vanround';
const PORT_HINT = 'Must be a number from 0 to 65535';

const environmentSchema = z.object({
  DATABASE_URL: z.string(DATABASE_URL_HINT).regex(/^postgres(ql)?:\/\//, DATABASE_URL_HINT),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).max(1000).optional(),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce
    .number(PORT_HINT)
    .int(PORT_HINT)
    .min(0, PORT_HINT)
    .max(65_535, PORT_HINT)
    .default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).optional(),
});

export function readConfig(environment: Record<string, string | undefined>) {
  const settings = parseOrRefuse(environmentSchema, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    poolSize: settings.DATABASE_POOL_SIZE,
    host: settings.HOST,
    port: settings.PORT,
    logLevel: settings.LOG_LEVEL,
  };
}
