import type { FastifyInstance } from 'fastify';

import { invalid } from '../refusals';

declare module 'fastify' {
  interface FastifyContextConfig {
    maxListLength?: number;
  }
}

const MAX_LIST_LENGTH = 2000;

/** A schema checks every entry of a list before its length, which for millions takes minutes. */
export function refuseEndlessLists(app: FastifyInstance): void {
  app.addHook('preValidation', async ({ body, routeOptions }) => {
    const limit = routeOptions.config.maxListLength ?? MAX_LIST_LENGTH;
    const field = findLongList(body, limit);
    if (field === undefined) return;
    throw invalid([
      { path: [field], message: `Has more than ${limit.toLocaleString('en')} entries` },
    ]);
  });
}

// No recursion, since JSON can nest deeper than the stack.
function findLongList(body: unknown, limit: number): string | undefined {
  const unvisited: object[] = [{ body }];
  for (let parent = unvisited.pop(); parent; parent = unvisited.pop()) {
    for (const [field, value] of Object.entries(parent)) {
      if (Array.isArray(value) && value.length > limit) return field;
      if (typeof value === 'object' && value !== null) unvisited.push(value);
    }
  }
  return undefined;
}
