import { once } from 'node:events';

export default async function stopBackend() {
  const backend = globalThis.backendProcess;
  backend.disconnect();
  await once(backend, 'exit');
}
