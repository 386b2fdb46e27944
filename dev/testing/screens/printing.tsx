import { jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';

import type { PageViewProps, Printer } from '@/devices/printing';
import type { Devices } from '@/devices/types';

const PAGE_ID = 'page-view';

/** What the app has asked of the system's print and share dialogs since it was opened. */
export const phonePrinter = {
  print: jest.fn<Printer['print']>(),
  choose: jest.fn<Required<Printer>['choose']>(),
  sharePdf: jest.fn<Devices['sharePdf']>(),
};

export function testPrinting(): Pick<Devices, 'printer' | 'sharePdf' | 'PageView'> {
  const { print, choose, sharePdf } = phonePrinter;
  print.mockReset().mockResolvedValue();
  sharePdf.mockReset().mockResolvedValue();
  choose.mockReset().mockResolvedValue({ name: 'Van printer', url: 'ipp://van-printer.local' });
  return { printer: Platform.OS === 'ios' ? { print, choose } : { print }, sharePdf, PageView };
}

function PageView({ printout }: PageViewProps) {
  return <View testID={PAGE_ID} aria-valuetext={printout.html} />;
}

/** Waits for the print preview, and gives the HTML that it shows. */
export async function previewedPage(): Promise<string> {
  return (await screen.findByTestId(PAGE_ID)).props['aria-valuetext'];
}
