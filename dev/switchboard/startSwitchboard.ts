import { PassThrough } from 'node:stream';

import cors from '@fastify/cors';
import type { Observable } from '@vanround/mobile/src/utils/observable';
import fastify from 'fastify';
import { z } from 'zod';

import type { NovitusSimulator } from '../novitus/simulator';
import { switchboardPage } from './page';
import { createSwitches } from './switches';

const HTML = 'text/html; charset=utf-8';
const sheetSchema = z.object({ name: z.string(), html: z.string() });

/** A page outside the app that switches the printers and the network off, and shows what printed. */
export async function startSwitchboard(
  fiscalPrinter: NovitusSimulator,
  { host, port }: { host: string; port: number },
) {
  const switches = createSwitches(fiscalPrinter);
  const tray: z.infer<typeof sheetSchema>[] = [];

  const app = fastify({ forceCloseConnections: true });
  app.register(cors);
  // The page's forms have no fields.
  app.addContentTypeParser('application/x-www-form-urlencoded', async () => null);

  app.get('/', (_request, reply) =>
    reply
      .type(HTML)
      .send(switchboardPage({ switches, tray, fiscalReceipts: fiscalPrinter.receipts })),
  );

  for (const [name, { isOn }] of Object.entries(switches)) {
    app.post<{ Params: { state: string } }>(`/switches/${name}/:state`, (request, reply) => {
      isOn.set(request.params.state === 'on');
      return reply.redirect('/', 303);
    });
  }

  app.get('/network', (_request, reply) =>
    reply.type('text/event-stream').send(eventsOf(switches.network.isOn)),
  );

  app.post('/tray', (request, reply) => {
    if (!switches.printer.isOn.get()) return reply.code(503).send();
    tray.push(sheetSchema.parse(request.body));
    return reply.send();
  });

  app.get<{ Params: { index: string } }>('/tray/:index', (request, reply) => {
    const sheet = tray[Number(request.params.index)];
    if (!sheet) return reply.redirect('/');
    return reply.type(HTML).header('content-security-policy', 'sandbox').send(sheet.html);
  });

  const url = await app.listen({ host, port });
  return { url, port: Number(new URL(url).port), stop: () => app.close() };
}

function eventsOf(isOn: Observable<boolean>): PassThrough {
  const events = new PassThrough();
  const send = () => events.write(`data: ${isOn.get() ? 'on' : 'off'}\n\n`);
  send();
  return events.on('close', isOn.subscribe(send));
}
