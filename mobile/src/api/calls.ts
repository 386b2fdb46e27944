import {
  accountSchema,
  acknowledgementSchema,
  deviceReplySchema,
  loginReplySchema,
  SEQUENCE_HEADER,
  stockLevelSchema,
  type Credentials,
  type SyncCursor,
  type SyncSet,
} from '@vanround/domain';
import { z } from 'zod';

import type { ApiClient } from './client';

// A full page is large, and a van's signal is often weak.
const PAGE_TIMEOUT_MS = 60_000;
// The rep and the customer are waiting for this one.
const STOCK_TIMEOUT_MS = 5_000;

export function logIn(api: ApiClient, credentials: Credentials) {
  return api.request({
    method: 'POST',
    path: '/auth/login',
    body: credentials,
    reply: loginReplySchema,
  });
}

export function logOut(api: ApiClient) {
  return api.request({ method: 'POST', path: '/auth/logout', body: {}, reply: z.unknown() });
}

export function registerDevice(api: ApiClient, deviceId: string) {
  return api.request({
    method: 'PUT',
    path: `/devices/${deviceId}`,
    body: {},
    reply: deviceReplySchema,
  });
}

export function fetchAccount(api: ApiClient) {
  return api.request({ method: 'GET', path: '/account', reply: accountSchema });
}

export function fetchPage<Page>(
  api: ApiClient,
  set: { name: SyncSet; pageSchema: z.ZodType<Page> },
  cursor: SyncCursor | null,
) {
  return api.request({
    method: 'GET',
    path: cursor ? `/sync/${set.name}?${new URLSearchParams(cursor)}` : `/sync/${set.name}`,
    timeoutMs: PAGE_TIMEOUT_MS,
    reply: set.pageSchema,
  });
}

export function fetchStock(api: ApiClient, warehouseId: string) {
  return api.request({
    method: 'GET',
    path: `/stock?${new URLSearchParams({ warehouseId })}`,
    timeoutMs: STOCK_TIMEOUT_MS,
    reply: z.array(stockLevelSchema),
  });
}

interface QueuedCall {
  id: string;
  entityId: string;
  sequence: number;
  method: 'POST' | 'PATCH';
  path: string;
  body: unknown;
}

export function sendQueued(
  api: ApiClient,
  { id, entityId, sequence, method, path, body }: QueuedCall,
) {
  // An edit has a uuid of its own, so that a second edit is not taken for a repeat.
  const echo = method === 'PATCH' ? id : entityId;
  return api.request({
    method,
    path,
    body,
    headers: { [SEQUENCE_HEADER]: String(sequence) },
    reply: acknowledgementSchema.refine((acknowledgement) => acknowledgement.id === echo),
  });
}
