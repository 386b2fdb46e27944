import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Database } from '../db/database';
import type { Company } from '../modules/companies/company';
import { findCompanyByErpKey } from '../modules/companies/service';
import { findRep, type Rep } from '../modules/sessions/service';
import { Refusal } from '../refusals';
import { deviceHeadersOf } from './deviceHeaders';

interface Guard {
  /** The heading of these routes at /docs, and the name of their token there. */
  audience: 'Phone' | 'ERP';
  findCaller(token: string, request: FastifyRequest): Promise<Rep | Company | undefined>;
  whenUnknown: string;
}

function guard(scope: FastifyInstance, { audience, findCaller, whenUnknown }: Guard) {
  scope.decorateRequest('caller', null);

  // Before parsing, so that a stranger's body is never read.
  scope.addHook('preParsing', async (request, reply) => {
    const token = bearerToken(request.headers.authorization);
    const caller = token && (await findCaller(token, request));
    if (!caller) throw new Refusal(401, 'unauthorised', whenUnknown);
    request.setDecorator('caller', caller);
    request.log = reply.log = request.log.child(logFieldsOf(caller));
  });

  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, tags: [audience], security: [{ [audience]: [] }] };
  });
}

function logFieldsOf(caller: Rep | Company) {
  if ('user' in caller) return { companyId: caller.company.companyId, userId: caller.user.id };
  return { companyId: caller.companyId };
}

export function bearerToken(authorization: string | undefined): string | undefined {
  return authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

export function admitReps(scope: FastifyInstance, database: Database): void {
  guard(scope, {
    audience: 'Phone',
    findCaller: (token, request) => findRep(database, token, deviceHeadersOf(request).deviceId),
    whenUnknown: 'Your session has ended. Sign in again.',
  });
}

export function admitErps(scope: FastifyInstance, database: Database): void {
  guard(scope, {
    audience: 'ERP',
    findCaller: (key) => findCompanyByErpKey(database, key),
    whenUnknown: "Send the company's ERP key as the bearer token.",
  });
}

/** The caller of a route behind `admitReps`. */
export function repOf(request: FastifyRequest): Rep {
  return request.getDecorator<Rep>('caller');
}

/** The caller of a route behind `admitErps`. */
export function companyOf(request: FastifyRequest): Company {
  return request.getDecorator<Company>('caller');
}
