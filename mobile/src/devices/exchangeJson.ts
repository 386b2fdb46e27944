import type { EngineDevices } from './types';

interface JsonRequest {
  method: string;
  headers?: Record<string, string>;
  body?: unknown;
  timeoutMs: number;
}

export interface JsonReply {
  status: number;
  /** Undefined if the reply isn't JSON. */
  json: unknown;
}

/** Throws when no whole reply arrives in time, or when `controller` is aborted. */
export async function exchangeJson(
  { network, clock }: Pick<EngineDevices, 'network' | 'clock'>,
  url: string,
  { method, headers, body, timeoutMs }: JsonRequest,
  controller = new AbortController(),
): Promise<JsonReply> {
  const cancelTimeout = clock.after(timeoutMs, () => controller.abort());
  try {
    const response = await network.fetch(url, {
      method,
      headers: { ...headers, ...(body !== undefined && { 'content-type': 'application/json' }) },
      body: JSON.stringify(body),
      signal: controller.signal,
    });
    return { status: response.status, json: parseJson(await response.text()) };
  } finally {
    cancelTimeout();
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
