import { z } from 'zod';

import { exchangeJson, type JsonReply } from '../exchangeJson';
import { storedValue } from '../storedValue';
import type { EngineDevices } from '../types';

const DEFAULT_PORT = '8888';
const TIMEOUT_MS = 5_000;
const ADDRESS = /^(?:(https?):\/\/)?([a-z0-9.-]+)(?::(\d{1,5}))?\/?$/;

const REFUSALS: Record<number, string> = {
  403: 'The fiscal printer is still busy with an earlier receipt. Check its paper.',
  409: 'The fiscal printer is waiting to print its daily report. Let it finish first.',
  429: 'The fiscal printer has had too many connections. Wait an hour, or unblock NoviAPI in its service menu.',
  507: "The fiscal printer's memory is full. Call its service.",
};

const tokenSchema = z.object({ token: z.string() });
const exceptionSchema = z.object({ exception: z.object({ description: z.string() }) });

export type PrinterDevices = Pick<EngineDevices, 'network' | 'clock' | 'secureStore'>;

/** Makes one call under `/api/v1`, with a valid token. */
export type Connection = (method: string, path: string, body?: unknown) => Promise<JsonReply>;

function originOf(address: string): string {
  const [, scheme = 'http', host, port = DEFAULT_PORT] =
    ADDRESS.exec(address.trim().toLowerCase()) ?? [];
  if (!host) throw new Error('Enter an address such as 192.168.1.50 or 192.168.1.50:8888');
  return `${scheme}://${host}:${port}`;
}

/** The body of a successful reply. Any other reply throws, in words for the rep. */
export function bodyOf<Body>({ status, json }: JsonReply, schema: z.ZodType<Body>): Body {
  const body = schema.safeParse(json);
  if (status < 300 && body.success) return body.data;

  const reason = exceptionSchema.safeParse(json).data?.exception.description;
  if (reason) throw new Error(REFUSALS[status] ?? `The fiscal printer refused: ${reason}`);
  throw new Error('What answered is not a Novitus fiscal printer. Check the address and the port.');
}

export function connectTo(address: string, devices: PrinterDevices): Connection {
  const origin = originOf(address);
  // A printer issues only ten new tokens an hour, so the last one has to outlive the app.
  const lastToken = storedValue(
    devices.secureStore,
    'fiscal-printer-token',
    tokenSchema.extend({ origin: z.string() }),
  );

  async function send(method: string, path: string, token?: string, body?: unknown) {
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      // The protocol has a renewal carry an empty text.
      ...(method === 'PATCH' && { 'content-type': 'text/plain' }),
    };
    try {
      return await exchangeJson(devices, `${origin}/api/v1${path}`, {
        method,
        headers,
        body,
        timeoutMs: TIMEOUT_MS,
      });
    } catch (cause) {
      const advice =
        'Check that it is switched on, and on the same network as this phone. On an iPhone, allow Vanround under Local Network in Settings.';
      throw new Error(`No answer from the fiscal printer at ${address}. ${advice}`, { cause });
    }
  }

  /** Renewing an expired token doesn't count against the limit. */
  async function replaceToken(expired?: string): Promise<string> {
    const renewal = expired ? await send('PATCH', '/token', expired) : null;
    const reply = renewal?.status === 200 ? renewal : await send('GET', '/token');
    const { token } = bodyOf(reply, tokenSchema);
    await lastToken.write({ origin, token });
    return token;
  }

  return async (method, path, body) => {
    const last = await lastToken.read();
    const token = last?.origin === origin ? last.token : await replaceToken();
    const reply = await send(method, path, token, body);
    return reply.status === 401 ? send(method, path, await replaceToken(token), body) : reply;
  };
}
