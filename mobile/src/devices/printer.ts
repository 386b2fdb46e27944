import { printAsync, selectPrinterAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { Printout } from '@/printouts/page';

import type { PairedPrinter, Printer } from './printing';
import { printOptionsOf } from './printOptions';

// iOS reports a closed dialog as an error. Android doesn't report it at all.
const PICKER_CLOSED = 'ERR_PICKER_CANCELED';
const DIALOG_CLOSED = 'ERR_PRINT_INCOMPLETE';

function hasCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

async function choose(): Promise<PairedPrinter | null> {
  try {
    return await selectPrinterAsync();
  } catch (cause) {
    if (hasCode(cause, PICKER_CLOSED)) return null;
    throw new Error('Printers could not be listed. Check that Wi-Fi is on.', { cause });
  }
}

async function print(printout: Printout, paired?: PairedPrinter | null): Promise<void> {
  try {
    await printAsync({ ...printOptionsOf(printout), printerUrl: paired?.url });
  } catch (cause) {
    if (hasCode(cause, DIALOG_CLOSED)) return;
    const name = paired?.name ?? 'The printer';
    throw new Error(
      `${name} didn’t print. Check that it is on, has paper and is on this phone’s Wi-Fi.`,
      { cause },
    );
  }
}

export const printer: Printer = Platform.OS === 'ios' ? { choose, print } : { print };
