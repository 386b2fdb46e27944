import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Connects as a phone does. `sets` collects the names in the notices that arrive. */
export async function listen(url, token) {
  const socket = io(url, { auth: { token }, transports: ['websocket'], forceNew: true });
  onTestFinished(() => {
    socket.close();
  });
  const sets = [];
  socket.on('data:changed', ({ set }) => sets.push(set));
  await new Promise((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );
  return { socket, sets };
}
