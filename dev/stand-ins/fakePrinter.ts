import type { Printer } from '@/devices/printing';

import { switchboardUrl } from '../devUrls';

const TRAY = { name: 'Demo printer', url: `${switchboardUrl}/tray` };

/** Prints into the tray on the switchboard. `tell` stands in for seeing the paper come out. */
export function fakePrinter(tell: (note: string) => void): Printer {
  return {
    choose: async () => TRAY,
    async print(printout) {
      const reply = await fetch(TRAY.url, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(printout),
      }).catch(() => null);
      if (!reply?.ok)
        throw new Error(`${TRAY.name} didn’t print. Check that it is on in the switchboard.`);
      tell(`${printout.name} is printed. It lies in the tray at ${switchboardUrl}`);
    },
  };
}
