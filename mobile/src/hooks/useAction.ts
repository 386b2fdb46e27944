import { useRef, useState } from 'react';

import { messageOf } from '@/utils/messageOf';

import { useApp } from './AppProvider';

/** Wraps what a tap does. A second tap meanwhile is ignored, and a failure is shown to the rep. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const { notices } = useApp();
  const [busy, setBusy] = useState(false);
  // Two taps can land before React draws `busy`.
  const underWay = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (underWay.current) return;
    underWay.current = true;
    setBusy(true);
    try {
      await action(...args);
    } catch (error) {
      notices.show(messageOf(error), 'error');
    } finally {
      underWay.current = false;
      setBusy(false);
    }
  }

  return { run, busy };
}
