import { clearTimeout, setTimeout } from 'node:timers';

import pg from 'pg';

import { connectionSettings } from '../../db/database';
import { NOTICE_CHANNEL, noticeSchema, type Notice } from './notices';

const RECONNECT_MS = 1000;

interface NoticeHandlers {
  onNotice(notice: Notice): void;
  /** The connection is back, and any notice sent meanwhile was missed. */
  onGap(): void;
  onError(error: unknown): void;
}

/** Hears notices on a connection of its own, which it makes again whenever it is lost. */
export function createNoticeListener(databaseUrl: string, handlers: NoticeHandlers) {
  let client: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;

  async function start() {
    client = new pg.Client(connectionSettings(databaseUrl));
    client.on('error', handlers.onError);
    client.on('notification', deliver);
    // A connection that could not be made ends too, so this keeps trying.
    client.once('end', restartLater);
    await client.connect();
    await client.query(`listen ${NOTICE_CHANNEL}`);
  }

  function restartLater() {
    retry = setTimeout(() => start().then(handlers.onGap, handlers.onError), RECONNECT_MS);
  }

  function deliver({ payload = '' }: pg.Notification) {
    try {
      handlers.onNotice(noticeSchema.parse(JSON.parse(payload)));
    } catch (error) {
      handlers.onError(error);
    }
  }

  async function stop() {
    clearTimeout(retry);
    client?.off('end', restartLater);
    await client?.end();
  }

  return { start, stop };
}
