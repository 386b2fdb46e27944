import { randomBytes } from 'node:crypto';

import { decimal } from '@vanround/domain';
import { z } from 'zod';

import { findWrongSum, receiptRequestSchema, type Receipt } from './receipts';
import { exception, NOT_FOUND, ok, type Reply } from './replies';

interface Job {
  id: string;
  /** Null for a request to read the printer's status. */
  receipt: Receipt | null;
  status: 'STORED' | 'PENDING' | 'DONE' | 'ERROR';
  jpkid?: number;
  response?: object;
  error?: { code: number; description: string };
}

export interface PrintedReceipt {
  requestId: string;
  /** In cents. */
  total: number;
  receipt: Receipt;
}

const NO_PAPER = { status: 'ERROR', error: { code: 1, description: 'No paper' } };
const MULTIPLE_ACCESS = 'Multiple access denied. Token has been deleted, download a new one.';
// The protocol publishes no codes for a receipt that fails its sums, so a driver can't rely on one.
const WRONG_SUM_CODE = 9999;

const statusRequestSchema = z.object({ status: z.strictObject({ type: z.literal('device') }) });

// ZW is the letter for goods that are exempt from VAT.
const TAX_RATES = { A: '23.00', B: '13.50', C: '9.00', D: '0.00', E: 'ZW' };
const DEVICE = {
  name: 'Simulator',
  tax_rates: Object.entries(TAX_RATES).map(([name, value]) => ({ name, value })),
};

function refuseAsInvalid({ issues }: z.ZodError): Reply {
  const errors = issues.map((issue) => `${issue.path.join('/')} : ${issue.message}`);
  return exception(400, 8, 'JSON Validation Error', { errors: errors.slice(0, 10) });
}

/** A receipt is stored, and prints only once it is confirmed and there is paper. */
export function createQueue(onMultipleAccess: () => void) {
  const jobs = new Map<string, Job>();
  const printed: PrintedReceipt[] = [];
  let hasPaper = true;

  const findWaiting = () => [...jobs.values()].find((job) => job.status === 'PENDING');

  function printWaiting() {
    const job = findWaiting();
    if (!job?.receipt || !hasPaper) return;

    const { id, receipt } = job;
    const description = findWrongSum(receipt);
    if (description) {
      jobs.set(id, { ...job, status: 'ERROR', error: { code: WRONG_SUM_CODE, description } });
      return;
    }
    printed.push({
      requestId: id,
      total: decimal(receipt.summary.total).times(100).toNumber(),
      receipt,
    });
    jobs.set(id, { ...job, status: 'DONE', jpkid: printed.length });
  }

  function store(receipt: Receipt | null): Reply {
    const id = randomBytes(16).toString('hex');
    jobs.set(id, { id, receipt, status: 'STORED' });
    return { status: 201, body: { request: { id, status: 'STORED' } } };
  }

  function send(body: unknown): Reply {
    const parsed = receiptRequestSchema.safeParse(body);
    return parsed.success ? store(parsed.data.receipt) : refuseAsInvalid(parsed.error);
  }

  function askStatus(body: unknown): Reply {
    const parsed = statusRequestSchema.safeParse(body);
    return parsed.success ? store(null) : refuseAsInvalid(parsed.error);
  }

  function confirm(id: string): Reply {
    const job = jobs.get(id);
    if (!job) return NOT_FOUND;
    if (findWaiting()) {
      onMultipleAccess();
      return exception(403, 6, MULTIPLE_ACCESS);
    }
    // The protocol doesn't say what confirming twice does. Here it does the worst: it prints again.
    if (job.receipt) jobs.set(id, { ...job, status: 'PENDING' });
    else jobs.set(id, { ...job, status: 'DONE', response: { status: { device: DEVICE } } });
    printWaiting();
    return ok({ request: { id, status: 'CONFIRMED' } });
  }

  function check(id: string): Reply {
    const job = jobs.get(id);
    if (!job) return NOT_FOUND;
    const { status, jpkid, error, response } = job;
    return ok({
      device: hasPaper ? { status: 'OK' } : NO_PAPER,
      request: { id, status, jpkid, error, response },
    });
  }

  function cancel(id: string): Reply {
    const job = jobs.get(id);
    if (!job) return NOT_FOUND;
    if (job.status !== 'STORED') return exception(400, 9, 'Deletion not allowed.');
    jobs.delete(id);
    return ok({ request: { status: 'DELETED' } });
  }

  function setPaper(isLoaded: boolean) {
    hasPaper = isLoaded;
    printWaiting();
  }

  function countUnprocessed(): number {
    return [...jobs.values()].filter((job) => ['STORED', 'PENDING'].includes(job.status)).length;
  }

  return {
    printed,
    send,
    askStatus,
    confirm,
    check,
    cancel,
    count: () => ok({ requests_in_queue: countUnprocessed() }),
    countUnprocessed,
    setPaper,
    erase: () => jobs.clear(),
  };
}
