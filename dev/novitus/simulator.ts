import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import { createQueue } from './queue';
import { exception, NOT_FOUND, ok, type Reply } from './replies';
import { createTokens } from './tokens';

export type Step = 'token' | 'send' | 'confirm' | 'check' | 'cancel';
type Operation = Step | 'probe' | 'count' | 'askStatus';

const OPERATIONS: Record<string, Operation> = {
  'GET /api/v1': 'probe',
  'GET /api/v1/token': 'token',
  'PATCH /api/v1/token': 'token',
  'GET /api/v1/queue': 'count',
  'POST /api/v1/receipt': 'send',
  'PUT /api/v1/receipt/:id': 'confirm',
  'GET /api/v1/receipt/:id': 'check',
  'DELETE /api/v1/receipt/:id': 'cancel',
  'POST /api/v1/status': 'askStatus',
  'PUT /api/v1/status/:id': 'confirm',
  'GET /api/v1/status/:id': 'check',
  'DELETE /api/v1/status/:id': 'cancel',
};

const REQUEST_ID = /\w{32}$/;

// A real printer sends none of these. They let the browser preview reach this one.
const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-methods': 'GET, POST, PUT, PATCH, DELETE',
  'access-control-allow-headers': 'authorization, *',
};

interface SimulatorOptions {
  host?: string;
  port?: number;
  now?: () => Date;
}

export type NovitusSimulator = Awaited<ReturnType<typeof startNovitusSimulator>>;

/** A Novitus fiscal printer as its published NoviAPI protocol describes it, with faults to order. */
export async function startNovitusSimulator(options: SimulatorOptions = {}) {
  const { host = '127.0.0.1', port = 0, now = () => new Date() } = options;
  const tokens = createTokens(() => now().getTime());
  const queue = createQueue(tokens.forget);
  const requestsToDrop = new Set<Operation>();
  const repliesToLose = new Set<Operation>();
  let isOn = true;

  function perform(
    operation: Operation,
    { method, headers }: IncomingMessage,
    id: string,
    body: string,
  ): Reply {
    if (operation === 'probe') return ok();
    if (operation === 'token')
      return method === 'GET' ? tokens.issue() : tokens.refresh(headers.authorization);

    const refusal = tokens.refuseUnlessValid(headers.authorization);
    if (refusal) return refusal;
    if (operation !== 'send' && operation !== 'askStatus') return queue[operation](id);
    try {
      return queue[operation](JSON.parse(body));
    } catch {
      return exception(400, 7, 'JSON Parse Error');
    }
  }

  /** Null when the caller is to hear nothing. */
  async function answer(request: IncomingMessage): Promise<Reply | null> {
    const body = await text(request);
    if (!isOn) return null;
    if (request.method === 'OPTIONS') return ok();

    const [path = ''] = (request.url ?? '').split('?');
    const operation = OPERATIONS[`${request.method} ${path.replace(REQUEST_ID, ':id')}`];
    if (!operation) return NOT_FOUND;
    if (requestsToDrop.delete(operation)) return null;

    const reply = perform(operation, request, path.match(REQUEST_ID)?.[0] ?? '', body);
    return repliesToLose.delete(operation) ? null : reply;
  }

  const server = createServer((request, response) => {
    answer(request).then(
      (reply) => respond(response, reply),
      (error) => response.destroy(error),
    );
  });
  await once(server.listen(port, host), 'listening');
  const address = server.address();
  const boundPort = typeof address === 'object' && address ? address.port : port;

  return {
    url: `http://${host}:${boundPort}`,
    port: boundPort,
    receipts: queue.printed,
    countQueued: queue.countUnprocessed,
    get tokensIssued() {
      return tokens.issued();
    },
    /** A printer keeps its queue through a restart, but not its token. */
    switchOff() {
      isOn = false;
      tokens.forget();
    },
    switchOn() {
      isOn = true;
    },
    runOutOfPaper: () => queue.setPaper(false),
    /** A receipt that was confirmed without paper now prints by itself. */
    loadPaper: () => queue.setPaper(true),
    /** As after a reset or two daily reports: every earlier request id is unknown. */
    forgetRequests: queue.erase,
    expireTokens: tokens.expire,
    exhaustTokenLimit: tokens.exhaustLimit,
    dropNextRequest: (step: Step) => void requestsToDrop.add(step),
    loseNextReply: (step: Step) => void repliesToLose.add(step),
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

function respond(response: ServerResponse, reply: Reply | null) {
  if (!reply) {
    response.destroy();
    return;
  }
  // Some clients quietly repeat a request that fails on a reused connection, which would hide a fault.
  response.writeHead(reply.status, {
    ...CORS_HEADERS,
    'content-type': 'application/json',
    connection: 'close',
  });
  response.end(JSON.stringify(reply.body));
}
