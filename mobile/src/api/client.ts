import { apiErrorSchema } from '@vanround/domain';
import type { z } from 'zod';

import { exchangeJson } from '@/devices/exchangeJson';
import type { EngineDevices } from '@/devices/types';

import { NoAnswerError, RefusedError, TryLaterError, UnauthorisedError } from './errors';

const DEFAULT_TIMEOUT_MS = 15_000;

interface ClientOptions {
  apiUrl: string;
  devices: Pick<EngineDevices, 'network' | 'clock'>;
  headers?: Record<string, string>;
  onUnauthorised?(): void;
}

interface Call<Reply> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH';
  path: string;
  body?: unknown;
  headers?: Record<string, string>;
  timeoutMs?: number;
  reply: z.ZodType<Reply>;
}

export interface ApiClient {
  /** Throws one of the errors in `errors.ts` unless the reply is the expected one. */
  request<Reply>(call: Call<Reply>): Promise<Reply>;
  /** Abandons the calls under way, and any later ones. */
  close(): void;
}

export function createClient(options: ClientOptions): ApiClient {
  const underWay = new Set<AbortController>();
  let closed = false;

  async function exchange({
    method,
    path,
    body,
    headers,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  }: Call<unknown>) {
    const request = { method, body, timeoutMs, headers: { ...options.headers, ...headers } };
    const controller = new AbortController();
    underWay.add(controller);
    try {
      return await exchangeJson(options.devices, options.apiUrl + path, request, controller);
    } catch (cause) {
      const reason = controller.signal.aborted ? 'No answer' : 'No connection to the office';
      throw new NoAnswerError(reason, { cause });
    } finally {
      underWay.delete(controller);
    }
  }

  return {
    async request(call) {
      if (closed) throw new UnauthorisedError('Signed out');

      const { status, json } = await exchange(call);
      if (status >= 200 && status < 300) {
        const reply = call.reply.safeParse(json);
        if (!reply.success) throw new NoAnswerError('Unexpected reply', { cause: reply.error });
        return reply.data;
      }

      const error = errorOf(status, json);
      if (error instanceof UnauthorisedError && !closed) options.onUnauthorised?.();
      throw error;
    },
    close() {
      closed = true;
      for (const controller of underWay) controller.abort();
    },
  };
}

// Only a refusal in the API's own format is believed: a hotel's Wi-Fi page can have any status.
function errorOf(status: number, json: unknown): Error {
  const refusal = apiErrorSchema.safeParse(json);
  if (!refusal.success) return new NoAnswerError(`Unexpected reply (${status})`);

  const { reason } = refusal.data;
  if (status === 401) return new UnauthorisedError(reason);
  if (status === 408 || status === 429 || status >= 500) return new TryLaterError(reason);
  return new RefusedError(status, reason);
}
