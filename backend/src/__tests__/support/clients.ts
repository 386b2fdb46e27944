import { randomUUID } from 'node:crypto';

export function httpClient(url, token?, fixedHeaders = {}) {
  async function send(method, path, text?, headers = {}) {
    const reply = await fetch(url + path, {
      method,
      body: text,
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...fixedHeaders,
        ...headers,
      },
    });
    return { status: reply.status, body: await reply.json() };
  }
  const sendJson = (method) => (path, body?, headers?) =>
    send(method, path, JSON.stringify(body), headers);

  return {
    token,
    send,
    get: sendJson('GET'),
    post: sendJson('POST'),
    put: sendJson('PUT'),
    patch: sendJson('PATCH'),
  };
}

/** The body of a reply that the test needs to succeed. */
export function bodyOf({ status, body }) {
  if (status !== 200) throw new Error(`The backend answered ${status}: ${body.reason}`);
  return body;
}

export function officeClient(url, erpKey) {
  const http = httpClient(url, erpKey);
  return {
    ...http,
    tryPush: (set, ...items) => http.post(`/erp/${set}`, { items }),
    push: (set, ...items) => http.post(`/erp/${set}`, { items }).then(bodyOf),
    delete: (set, ...deleted) => http.post(`/erp/${set}`, { deleted }).then(bodyOf),
    feed: async () => bodyOf(await http.get('/erp/feed')).items,
    accept: (item) => http.post(`/erp/feed/${item.id}/accept`),
    reject: (item, reason = 'Not allowed') => http.post(`/erp/feed/${item.id}/reject`, { reason }),
  };
}

export function phoneClient(url, token) {
  const http = httpClient(url, token, { 'vanround-device': randomUUID() });
  const cursors = {};
  let sequence = 0;

  return {
    ...http,
    /** The next page of a set, from where this phone left off. */
    async pull(set) {
      const page = bodyOf(await http.get(`/sync/${set}?${new URLSearchParams(cursors[set])}`));
      cursors[set] = page.next;
      return { ...page, ids: page.items.map((item) => item.id) };
    },
    sendItem: (path, body) => http.post(path, body, { 'vanround-sequence': ++sequence }),
    changeTask: (id, change) =>
      http.patch(`/tasks/${encodeURIComponent(id)}`, { changeId: randomUUID(), ...change }),
  };
}
