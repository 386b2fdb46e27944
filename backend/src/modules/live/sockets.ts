import { DATA_CHANGED_EVENT, dataChangedSchema, type DataChanged } from '@vanround/domain';
import type { FastifyInstance } from 'fastify';
import { Server, type DefaultEventsMap } from 'socket.io';

import type { Database } from '../../db/database';
import { withoutQuery } from '../../db/errors';
import { bearerToken } from '../../http/access';
import { findLiveSessions, findRep } from '../sessions/service';
import { createNoticeListener } from './listener';

const EXPIRY_CHECK_MS = 60_000;

type SentEvents = { [DATA_CHANGED_EVENT]: (change: DataChanged) => void };
type Sockets = Server<DefaultEventsMap, SentEvents, DefaultEventsMap, { tokenHash: string }>;

/** Passes the database's notices on to the phones that are connected to this backend. */
export function serveLiveNotices(app: FastifyInstance, database: Database): void {
  // Phones send nothing but their token.
  const io: Sockets = new Server(app.server, { serveClient: false, maxHttpBufferSize: 4096 });
  const logError = (error: unknown) =>
    app.log.warn({ err: withoutQuery(error) }, 'live notices failed');
  const checkSessions = () => dropEndedSessions(io, database).catch(logError);
  admitRepSockets(io, database, logError);

  const listener = createNoticeListener(database.url, {
    onNotice(notice) {
      if (notice.kind === 'sessionsEnded') {
        checkSessions();
      } else {
        io.to(roomOf(notice.companyId, notice.userId)).emit(DATA_CHANGED_EVENT, {
          set: notice.set,
        });
      }
    },
    onGap() {
      checkSessions();
      for (const set of dataChangedSchema.shape.set.options) io.emit(DATA_CHANGED_EVENT, { set });
    },
    onError: logError,
  });
  const expiryCheck = setInterval(checkSessions, EXPIRY_CHECK_MS);

  app.addHook('onReady', listener.start);
  app.addHook('preClose', async () => {
    clearInterval(expiryCheck);
    // Closing the transport, unlike disconnecting, makes a phone reconnect by itself.
    io.engine.close();
    await listener.stop();
  });
}

function roomOf(companyId: number, userId?: string): string {
  return userId === undefined ? `company:${companyId}` : `user:${companyId}:${userId}`;
}

function admitRepSockets(io: Sockets, database: Database, logError: (error: unknown) => void) {
  io.use(async (socket, next) => {
    const { auth, headers } = socket.handshake;
    const token: unknown = auth.token ?? bearerToken(headers.authorization);
    try {
      const rep = typeof token === 'string' && (await findRep(database, token));
      if (!rep) return next(new Error('unauthorised'));

      const { companyId } = rep.company;
      socket.data.tokenHash = rep.tokenHash;
      await socket.join([roomOf(companyId), roomOf(companyId, rep.user.id)]);
      next();
    } catch (error) {
      logError(error);
      // A phone gives up after a refusal, but tries again after a lost connection.
      socket.conn.close();
    }
  });
}

async function dropEndedSessions(io: Sockets, { db }: Database) {
  const sockets = await io.fetchSockets();
  const live = await findLiveSessions(
    db,
    sockets.map((socket) => socket.data.tokenHash),
  );
  for (const socket of sockets) {
    if (!live.has(socket.data.tokenHash)) socket.disconnect(true);
  }
}
