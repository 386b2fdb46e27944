import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import pg from 'pg';

/** A way to the test database that can be cut, as if PostgreSQL had stopped. */
export async function openDatabaseLink(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = [];
  const server = createServer((socket) => {
    sockets.push(socket);
    pipeline(socket, connect(target), socket, () => socket.destroy());
  }).unref();
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.searchParams.delete('host');
  url.host = `127.0.0.1:${server.address().port}`;

  return {
    url: url.href,
    cut() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
    async mend() {
      if (!server.listening) await once(server.listen(Number(url.port), '127.0.0.1'), 'listening');
    },
  };
}
