import { expect, test } from 'vitest';

import { startBackend } from './support/backend';

const { app, stranger } = await startBackend();

test('health answers 200 while the database does', async () => {
  expect((await stranger.get('/health')).status).toBe(200);
});

test.each([
  ['an unknown route', '/nowhere', '{}', 404],
  ['a broken address', '/erp/feed/%E0%A4%A/accept', '{}', 400],
  ['malformed JSON', '/auth/login', '{"companyCode":', 400],
  ['no body', '/auth/login', '', 422],
  ['an oversized body', '/auth/login', JSON.stringify('x'.repeat(4_200_000)), 413],
])("%s is refused in the API's error format", async (_case, url, payload, status) => {
  // Over a socket, the refusal of an oversized body would race with its upload.
  const headers = { 'content-type': 'application/json' };
  const reply = await app.inject({ method: 'POST', url, headers, payload });

  expect(reply.statusCode).toBe(status);
  expect(reply.json()).toMatchObject({ code: expect.any(String), reason: expect.any(String) });
});

test('the OpenAPI description lists the fields of a pushed customer', async () => {
  const { paths } = (await stranger.get('/docs/json')).body;
  const batch = paths['/erp/customers'].post.requestBody.content['application/json'].schema;
  expect(batch.properties.items.items.required).toEqual(['id', 'name']);
});
