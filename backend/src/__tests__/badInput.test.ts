import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { PUSHED_SETS } from '../modules/erp/sets';
import { startBackend } from './support/backend';
import { aCashEntry, anOwnTask, aTask, PASSWORD } from './support/builders';
import { readyToSell } from './support/selling';

// A phone repeats an item that gets a 500 for ever, and all its later work waits behind it.

const { addCompany, app, routes } = await startBackend();
const { office, phone, register } = await readyToSell(await addCompany());
const examples = Object.entries(PUSHED_SETS).map(([set, { example }]) => [set, example]);
for (const [set, example] of examples) await office.push(set, { password: PASSWORD, ...example });
await office.push('tasks', aTask({ checklist: [{ id: 's1', label: 'Step' }] }));
const receipt = (await register({ type: 'receipt' })).body;
const now = receipt.createdAt;

const GOOD_BODIES = {
  'POST /auth/login': () => ({ companyCode: 'none', username: 'anna', password: PASSWORD }),
  'POST /tasks': () => anOwnTask({ customerId: 'c1', checklist: [{ id: 's1', label: 'Step' }] }),
  'PATCH /tasks/:id': () => ({
    changeId: randomUUID(),
    state: 'notDone',
    reason: 'Closed',
    notes: '',
    finishedAt: now,
    checklist: [{ id: 's1', done: true, doneAt: now }],
  }),
  // Without these two dates, the backend works them out from createdAt.
  'POST /documents': () => ({
    ...receipt,
    id: randomUUID(),
    issueDate: undefined,
    dueDate: undefined,
  }),
  'POST /documents/:id/fiscalisation': () => ({ fiscalisedAt: now }),
  'POST /documents/:id/undone': () => ({}),
  'POST /cash': () => aCashEntry({ settlements: [{ documentId: 'd', number: '1', amount: '1' }] }),
  'PUT /devices/:id': () => ({}),
  'PATCH /erp/settings': () => ({ name: 'Acme', locale: 'en', timeZone: 'UTC', minMarginPct: '5' }),
  'POST /erp/feed/:id/accept': () => ({}),
  'POST /erp/feed/:id/reject': () => ({ reason: 'No' }),
  ...Object.fromEntries(
    examples.map(([set, item]) => [
      `POST /erp/${set}`,
      () => ({ items: [item], includesThrough: 0 }),
    ]),
  ),
};

const ODD_VALUES = [
  'a\0b',
  '\ud800',
  '',
  '9'.repeat(400),
  '999999999999',
  '2999-12-31T23:59:59.999999999-23:59',
  1e308,
  null,
  [[]],
];

/** Copies of a body, each with one of its parts replaced. */
function withEachPart(body, replacement) {
  if (typeof body !== 'object' || body === null) return [replacement];
  const withPart = (key, part) =>
    Array.isArray(body) ? body.with(key, part) : { ...body, [key]: part };
  const deeper = Object.entries(body).flatMap(([key, part]) =>
    withEachPart(part, replacement).map((changed) => withPart(key, changed)),
  );
  return [replacement, ...deeper];
}

function send(route, text, { id, query = '' } = {}) {
  const [method, path] = route.split(' ');
  const knownId = { tasks: 't1', erp: '1' }[path.split('/')[1]] ?? receipt.id;
  const client = path.startsWith('/erp/') ? office : phone;
  return client.send(method, path.replace(':id', id ?? knownId) + query, text);
}

const writeRoutes = routes.filter(
  (route) => !route.startsWith('GET') && route !== 'POST /auth/logout',
);

test.each(writeRoutes)('%s never answers 500 to an odd value in any field', async (route) => {
  for (const value of ODD_VALUES) {
    const partCount = withEachPart(GOOD_BODIES[route](), value).length;
    for (let part = 0; part < partCount; part++) {
      // A new body each time, or a taken uuid would stop it at the repeat check.
      const text = JSON.stringify(withEachPart(GOOD_BODIES[route](), value)[part]);
      expect((await send(route, text)).status, text).toBeLessThan(500);
    }
  }
});

test.each([
  ['cut short', '{"id":', 400],
  ['with a __proto__ key', '{"__proto__":{}}', 400],
])('every route refuses JSON that is %s', async (_case, text, status) => {
  for (const route of writeRoutes) expect((await send(route, text)).status, route).toBe(status);
});

test('an item with an unknown field nested 100,000 deep is taken', async () => {
  const nested = '['.repeat(100_000) + ']'.repeat(100_000);
  const text = JSON.stringify(anOwnTask({ extra: 0 })).replace('"extra":0', `"extra":${nested}`);
  expect((await send('POST /tasks', text)).status).toBe(200);
});

test.each(['%00', '%ED%A0%80', '9'.repeat(30), '-1', '1e400'])(
  'no route answers 500 to %s in its address',
  async (id) => {
    const queries = ['since', `since=${now}&afterId`, 'warehouseId', 'after', 'limit'];
    for (const route of routes.filter((name) => /^GET \/(sync|stock|erp)/.test(name))) {
      for (const name of queries) {
        expect((await send(route, undefined, { query: `?${name}=${id}` })).status).toBeLessThan(
          500,
        );
      }
    }
    for (const route of writeRoutes.filter((name) => name.includes(':id'))) {
      expect((await send(route, JSON.stringify(GOOD_BODIES[route]()), { id })).status).toBeLessThan(
        500,
      );
    }
  },
);

test.each(['-1', '1.5', '99999999999', 'next'])(
  'the sequence number %s is refused',
  async (sequence) => {
    expect(
      (await phone.post('/tasks', anOwnTask(), { 'vanround-sequence': sequence })).status,
    ).toBe(422);
  },
);

test('every route refuses a body announced as larger than its limit, without reading it', async () => {
  for (const route of writeRoutes) {
    const [method, path] = route.split(' ');
    const { token } = path.startsWith('/erp/') ? office : phone;
    const headers = {
      authorization: `Bearer ${token}`,
      'content-length': String(65 * 1024 * 1024),
    };
    const reply = await app.inject({ method, url: path, headers, payload: {} });
    expect(reply.statusCode, route).toBe(413);
  }
});
