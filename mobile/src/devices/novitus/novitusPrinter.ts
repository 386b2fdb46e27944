import { percentField, toQuantity } from '@vanround/domain';
import { z } from 'zod';

import { takingTurns } from '@/utils/takingTurns';

import type { FiscalAttempt, FiscalPrinter, FiscalReceipt, VatLetter } from '../fiscalPrinter';
import { bodyOf, connectTo, type Connection, type PrinterDevices } from './connection';
import { receiptBody } from './receiptBody';

// The printer holds each check open for up to a second, so this waits about half a minute.
const MAX_CHECKS = 30;
const CHECK_WAIT_MS = 1_000;

const createdSchema = z.object({ request: z.object({ id: z.string() }) });
const faultSchema = z.object({ description: z.string().optional() }).optional();
const taxRatesSchema = z.array(z.object({ name: z.string(), value: z.string() }));

const progressSchema = z.object({
  device: z.object({ status: z.string(), error: faultSchema }).optional(),
  request: z.object({
    status: z.enum(['STORED', 'QUEUED', 'PENDING', 'DONE', 'ERROR', 'UNKNOWN']),
    error: faultSchema,
    response: z
      .object({ status: z.object({ device: z.object({ tax_rates: taxRatesSchema }) }) })
      .optional(),
  }),
});
type PrinterRequest = z.infer<typeof progressSchema>['request'];

/** The printer only stores what it is sent. It carries it out once it is confirmed. */
async function submit(call: Connection, path: string, body: unknown): Promise<string> {
  return bodyOf(await call('POST', path, body), createdSchema).request.id;
}

/** Takes a request to its end from wherever it stands, confirming it only if it still needs that. */
async function seeThrough(call: Connection, path: string): Promise<PrinterRequest> {
  let isConfirmed = false;
  for (let checks = 0; checks < MAX_CHECKS; checks++) {
    const reply = await call('GET', checks === 0 ? path : `${path}?timeout=${CHECK_WAIT_MS}`);
    if (reply.status === 404) return { status: 'UNKNOWN' };

    const { device, request } = bodyOf(reply, progressSchema);
    if (['DONE', 'ERROR', 'UNKNOWN'].includes(request.status)) return request;
    if (device?.status === 'ERROR') {
      const fault = device.error?.description ?? 'a fault';
      throw new Error(`The fiscal printer reports: ${fault}. See to it, then try again.`);
    }
    if (request.status === 'STORED' && !isConfirmed) {
      bodyOf(await call('PUT', path), z.unknown());
      isConfirmed = true;
    }
  }
  throw new Error("The fiscal printer hasn't finished yet. Give it a moment, then try again.");
}

async function fiscalise(call: Connection, receipt: FiscalReceipt, attempt: FiscalAttempt) {
  const id = attempt.earlierRequestId ?? (await submit(call, '/receipt', receiptBody(receipt)));
  await attempt.remember(id);

  const { status, error } = await seeThrough(call, `/receipt/${id}`);
  if (status === 'ERROR') {
    await attempt.remember(null);
    throw new Error(
      `The fiscal printer refused the receipt: ${error?.description ?? 'no reason given'}`,
    );
  }
  return status === 'DONE' ? 'printed' : 'unknown';
}

async function readVatLetters(call: Connection): Promise<VatLetter[]> {
  const id = await submit(call, '/status', { status: { type: 'device' } });
  const path = `/status/${id}`;
  const { response } = await seeThrough(call, path).catch(async (failure: unknown) => {
    // Nothing will come back for it. If this fails too, the first failure is the one to report.
    await Promise.allSettled([call('DELETE', path)]);
    throw failure;
  });
  if (!response) throw new Error("The fiscal printer didn't give its VAT rates. Try again.");

  return response.status.device.tax_rates.map(({ name, value }) => ({
    letter: name,
    rate: percentField.safeParse(value).success ? toQuantity(value) : null,
  }));
}

/** Speaks NoviAPI, the HTTP protocol that Novitus fiscal printers serve themselves. */
export function createNovitusPrinter(devices: PrinterDevices): FiscalPrinter {
  const takeTurn = takingTurns();

  return {
    readVatLetters: (address) => takeTurn(() => readVatLetters(connectTo(address, devices))),
    fiscalise: (receipt, attempt) =>
      takeTurn(() => fiscalise(connectTo(attempt.address, devices), receipt, attempt)),
  };
}
