import { network } from '@/devices/network';
import type { Network } from '@/devices/types';

import { switchboardUrl } from '../devUrls';
import { testNetwork } from '../testing/phone/network';

/** Offline when the browser is, or when the switchboard says so. A phone has flight mode. */
export function switchedNetwork(): Network {
  const switched = testNetwork({ live: true });
  let isSwitchedOn = true;

  function follow() {
    if (isSwitchedOn && navigator.onLine) switched.goOnline();
    else switched.goOffline();
  }

  network.onChange(follow);
  new EventSource(`${switchboardUrl}/network`).addEventListener('message', ({ data }) => {
    isSwitchedOn = data === 'on';
    follow();
  });
  return switched;
}
