import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Printout } from '@/printouts/page';

import { printOptionsOf } from './printOptions';

// Reserved in a file's name on some system, or in its address on the phone.
const RESERVED_CHARACTERS = /[/\\:*?"<>|#%]/g;

export async function sharePdf(printout: Printout): Promise<void> {
  const pdf = await savePdf(printout);
  await shareAsync(pdf.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: printout.name,
  });
}

async function savePdf(printout: Printout): Promise<File> {
  try {
    const { uri } = await printToFileAsync(printOptionsOf(printout));
    const pdf = new File(Paths.cache, `${printout.name.replace(RESERVED_CHARACTERS, '-')}.pdf`);
    await new File(uri).move(pdf, { overwrite: true });
    return pdf;
  } catch (cause) {
    throw new Error('The PDF could not be made. Check that the phone has free storage.', { cause });
  }
}
