import { Linking } from 'react-native';

import { useNotices } from './useNotices';

/** Hands a number or an address to the phone's own dialler or mail app. */
export function useContact() {
  const { show } = useNotices();

  function open(url: string, failure: string): void {
    Linking.openURL(url).catch(() => show(failure, 'error'));
  }

  return {
    call: (phone: string) =>
      open(`tel:${phone.replace(/[\s/]/g, '')}`, `The call to ${phone} was not started`),
    email: (address: string) =>
      open(`mailto:${address.trim()}`, 'No mail app is set up on this phone'),
  };
}
