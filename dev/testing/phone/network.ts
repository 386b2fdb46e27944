import { openSocket } from '@/devices/socket';
import type { HttpRequest, HttpResponse, SocketOptions } from '@/devices/types';
import { observable } from '@/utils/observable';

interface Reply {
  status: number;
  /** Text is sent as it is, and anything else as JSON. */
  body?: unknown;
}

/** Stands between the phone and the backend for one request. `deliver` makes the real call. */
export type Fault = (deliver: () => Promise<Reply>) => Promise<Reply>;

/** The real network, with a switch and a way to spoil single requests. */
export function testNetwork({ live }: { live: boolean }) {
  const online = observable(true);
  const faults = new Set<{ start: string; fault: Fault }>();
  const requests: string[] = [];

  /** Applies the fault to the next request that starts like this, such as `PATCH /tasks`. */
  function spoilNext(start: string, fault: Fault) {
    faults.add({ start, fault });
  }

  function send(url: string, request: HttpRequest): Promise<Reply> {
    const name = `${request.method} ${new URL(url).pathname}`;
    requests.push(name);
    if (!online.get()) return fail();

    const planned = [...faults].find(({ start }) => name.startsWith(start));
    if (!planned) return callBackend(url, request);
    faults.delete(planned);
    return planned.fault(() => callBackend(url, request));
  }

  return {
    isOnline: async () => online.get(),
    onChange: (listener: (online: boolean) => void) =>
      online.subscribe(() => listener(online.get())),

    async fetch(url: string, request: HttpRequest): Promise<HttpResponse> {
      const { status, body = '' } = await Promise.race([send(url, request), aborted(request)]);
      return { status, text: async () => (typeof body === 'string' ? body : JSON.stringify(body)) };
    },

    openSocket(options: SocketOptions): () => void {
      const connect = () => (live && online.get() ? openSocket(options) : undefined);
      let disconnect = connect();
      const stopFollowing = online.subscribe(() => {
        disconnect?.();
        disconnect = connect();
      });
      return () => {
        stopFollowing();
        disconnect?.();
      };
    },

    /** Every request that the phone has tried, such as `GET /sync/tasks`. */
    requests,
    goOffline: () => online.set(false),
    goOnline: () => online.set(true),
    forgetFaults: () => faults.clear(),
    dropRequest: (start: string) => spoilNext(start, fail),
    loseReply: (start: string) => spoilNext(start, (deliver) => deliver().then(fail)),
    answerWith: (start: string, reply: Reply) => spoilNext(start, async () => reply),

    /** Keeps the request from the backend until it is released. */
    hold(start: string) {
      const reached = gate();
      const released = gate();
      spoilNext(start, (deliver) => {
        reached.open();
        return released.opened.then(deliver);
      });
      return { reached: reached.opened, release: released.open };
    },
  };
}

async function callBackend(url: string, { method, headers, body }: HttpRequest): Promise<Reply> {
  const response = await fetch(url, { method, headers, body });
  return { status: response.status, body: await response.text() };
}

function fail(): Promise<never> {
  return Promise.reject(new TypeError('Network request failed'));
}

function aborted({ signal }: HttpRequest): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('Aborted')));
  });
}

function gate() {
  let open: () => void;
  const opened = new Promise<void>((resolve) => (open = resolve));
  return { opened, open: () => open() };
}
