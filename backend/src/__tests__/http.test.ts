import { expect, test } from 'vitest';

import { startBackend } from './support/backend';

const { addCompany, stranger } = await startBackend();

test('health answers 200 while the database does', async () => {
  expect((await stranger.get('/health')).status).toBe(200);
});

test("an ERP key is no rep's token, nor the reverse", async () => {
  const { office, signIn } = await addCompany();
  expect((await office.get('/sync/customers')).status).toBe(401);
  expect((await (await signIn()).get('/erp/feed')).status).toBe(401);
});

test.each([
  ['an unknown route', '/nowhere', '{}', 404],
  ['a broken address', '/erp/feed/%E0%A4%A/accept', '{}', 400],
  ['malformed JSON', '/auth/login', '{"companyCode":', 400],
  ['no body', '/auth/login', '', 422],
  ['an oversized body', '/auth/login', JSON.stringify('x'.repeat(4_200_000)), 413],
])("%s is refused in the API's error format", async (_case, path, text, status) => {
  expect(await stranger.send('POST', path, text)).toMatchObject({
    status,
    body: { code: expect.any(String), reason: expect.any(String) },
  });
});

test('the OpenAPI description lists the fields of a pushed customer', async () => {
  const { paths } = (await stranger.get('/docs/json')).body;
  const batch = paths['/erp/customers'].post.requestBody.content['application/json'].schema;
  expect(batch.properties.items.items.required).toEqual(['id', 'name']);
});
