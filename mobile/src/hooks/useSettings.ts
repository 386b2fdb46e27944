import { changePricing } from '@/auth/changePricing';
import type { PricingSettings, PrinterSettings } from '@/auth/phoneSettings';

import { useSession } from './SessionProvider';
import { useObservable } from './useObservable';

/** This phone's settings. The pricing that is in force stands in `useAccount().company`. */
export function useSettings() {
  const { session } = useSession();
  const { printer, paper, fiscalPrinter } = useObservable(session.settings.current);

  return {
    printer,
    paper,
    fiscalPrinter,
    changePrinters: (change: Partial<PrinterSettings>) => session.settings.update(change),
    changePricing: (change: PricingSettings) => changePricing(session, change),
  };
}
