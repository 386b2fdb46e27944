import type { z } from 'zod';

export interface Problem {
  /** The pushed set, where the problem lies in a batch. */
  set?: string;
  /** Leads to the field, such as `['items', 3, 'name']`. */
  path: PropertyKey[];
  message: string;
}

/** Turns a request down and rolls its transaction back. The message is for a person to read. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    reason: string,
    readonly problems?: Problem[],
  ) {
    super(reason);
  }
}

export function notFound(reason: string): Refusal {
  return new Refusal(404, 'not_found', reason);
}

export function conflict(reason: string): Refusal {
  return new Refusal(409, 'conflict', reason);
}

const PROBLEMS_IN_REASON = 5;

export function invalid(problems: Problem[]): Refusal {
  const sentences = problems.slice(0, PROBLEMS_IN_REASON).map(describeProblem);
  const unlisted = problems.length - sentences.length;
  if (unlisted > 0) sentences.push(`And ${unlisted} more`);
  return new Refusal(422, 'invalid', `${sentences.join('. ')}.`, problems);
}

function describeProblem({ path, message }: Problem): string {
  return path.length > 0 ? `${path.join('.')}: ${message}` : message;
}

export function findProblems(schema: z.ZodType, input: unknown): Problem[] {
  const { error } = schema.safeParse(input, {
    error: (issue) => (issue.input === undefined ? 'Is missing' : undefined),
  });
  return error?.issues.map(({ path, message }) => ({ path, message })) ?? [];
}

export function parseOrRefuse<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw invalid(findProblems(schema, input));
}
