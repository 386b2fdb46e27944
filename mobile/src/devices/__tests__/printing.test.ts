import { printAsync, printToFileAsync, selectPrinterAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { printer } from '../printer';
import { sharePdf } from '../sharePdf';

vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.mock('expo-print', () => ({
  printAsync: vi.fn(),
  printToFileAsync: vi.fn(),
  selectPrinterAsync: vi.fn(),
}));
vi.mock('expo-sharing', () => ({ shareAsync: vi.fn() }));
vi.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (...parts) {
    return { uri: parts.join('/'), move: async () => {} };
  },
}));

const invoice = { name: 'Invoice INV/07A/00041', html: '<p>Coffee</p>', paper: 'roll' };
const vanPrinter = { name: 'Van printer', url: 'ipp://van.local' };

const systemError = (code) => Object.assign(new Error('Rejected'), { code });

test('prints straight to the paired printer, at the width of the paper', async () => {
  await printer.print(invoice, vanPrinter);

  expect(printAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ html: invoice.html, printerUrl: vanPrinter.url, width: 227 }),
  );
});

test('cancelling the print dialog is not an error', async () => {
  printAsync.mockRejectedValueOnce(systemError('ERR_PRINT_INCOMPLETE'));

  await expect(printer.print(invoice)).resolves.toBeUndefined();
});

test('a failed print names the printer and what to check', async () => {
  printAsync.mockRejectedValueOnce(systemError('ERR_PRINTING_JOB_FAILED'));

  await expect(printer.print(invoice, vanPrinter)).rejects.toThrow(
    'Van printer didn’t print. Check that it is on',
  );
});

test('cancelling the choice of printer pairs none', async () => {
  selectPrinterAsync.mockRejectedValueOnce(systemError('ERR_PICKER_CANCELED'));

  expect(await printer.choose()).toBeNull();
});

test('a shared PDF is named after its document', async () => {
  printToFileAsync.mockResolvedValueOnce({ uri: 'file:///cache/Print/1f3a.pdf' });

  await sharePdf(invoice);

  expect(shareAsync.mock.lastCall[0]).toBe('file:///cache/Invoice INV-07A-00041.pdf');
});
