import { DATA_CHANGED_EVENT } from '@vanround/domain';
import { io } from 'socket.io-client';

import type { SocketOptions } from './types';

export function openSocket({ url, token, onConnect, onDataChanged, onRefused }: SocketOptions) {
  // Long polling would need sticky sessions where several backends share an address.
  const socket = io(url, { auth: { token }, transports: ['websocket'], forceNew: true });

  function reportRefusal() {
    if (!socket.active) onRefused();
  }

  socket.on('connect', onConnect);
  socket.on(DATA_CHANGED_EVENT, onDataChanged);
  socket.on('connect_error', reportRefusal);
  socket.on('disconnect', reportRefusal);

  return () => {
    socket.off();
    socket.disconnect();
  };
}
