import { openPhoneSettings } from '@/auth/phoneSettings';
import type { FiscalPrinter } from '@/devices/fiscalPrinter';
import { createNovitusPrinter } from '@/devices/novitus/novitusPrinter';
import type { Devices, KeyValueStore, Network } from '@/devices/types';

import { NORTH_REP } from '../demo/logins';
import { fiscalPrinterUrl } from '../devUrls';

const PAIRING = { address: 'demo-printer', vatLetters: { '23': 'A', '13.5': 'B', '0': 'D' } };
const WAS_PAIRED = 'demo-printer-was-paired';

/** The real driver, for which the address "demo-printer" leads to the simulator. */
export function fakeFiscalPrinter({ network, clock, secureStore }: Devices): FiscalPrinter {
  const fetch: Network['fetch'] = (url, request) => {
    const { hostname, origin } = new URL(url);
    return network.fetch(
      hostname === PAIRING.address ? url.replace(origin, fiscalPrinterUrl) : url,
      request,
    );
  };
  return createNovitusPrinter({ network: { ...network, fetch }, clock, secureStore });
}

/** Does what the demo company's administrator would have done in Settings. */
export async function pairOnFirstLaunch(preferences: KeyValueStore): Promise<void> {
  if (await preferences.get(WAS_PAIRED)) return;
  const settings = await openPhoneSettings(preferences, NORTH_REP.companyCode);
  await settings.update({ fiscalPrinter: PAIRING });
  await preferences.set(WAS_PAIRED, 'yes');
}
