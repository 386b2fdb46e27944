import type { z } from 'zod';

/** The message to show under a field, when its schema refuses the value. */
export function problemWith(schema: z.ZodType, value: unknown): string | null {
  return schema.safeParse(value).error?.issues[0]?.message ?? null;
}
