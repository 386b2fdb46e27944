import type { Refusal } from './types';

export function refuse<const Name>(refusal: Name, message: string): Refusal<Name> {
  return { ok: false, refusal, message };
}
