import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { z } from 'zod';

import type { Database } from '../db/database';
import { findProblems, invalid } from '../refusals';

/** Routes behind a token. They reach the database through the caller's company. */
export type Routes = FastifyPluginAsyncZod;

export type OpenRoutes = FastifyPluginAsyncZod<{ database: Database }>;

/** The body before its schema filled in defaults and dropped unknown fields. */
export function bodyAsSent(request: FastifyRequest): unknown {
  return request.getDecorator('bodyAsSent');
}

export function validatorFor(schema: z.ZodType) {
  return (input: unknown) => {
    const result = schema.safeParse(input);
    return result.success
      ? { value: result.data }
      : { error: invalid(findProblems(schema, input)) };
  };
}

export function applyZodSchemas(app: FastifyInstance): void {
  app.decorateRequest('bodyAsSent', null);
  app.addHook('preValidation', async (request) => request.setDecorator('bodyAsSent', request.body));

  app.setValidatorCompiler<z.ZodType>(({ schema }) => validatorFor(schema));

  // The compiler checks replies against their schemas. Parsing them too would slow every sync page.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));

  // Many HTTP clients announce JSON on every POST, also on one that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : parseJson(request, body, done)),
  );
}
