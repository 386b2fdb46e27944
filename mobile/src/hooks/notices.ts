import type { Clock } from '@/devices/types';
import { observable } from '@/utils/observable';

export interface Notice {
  text: string;
  tone: 'success' | 'error';
}

const SHOWN_FOR_MS = { success: 3_000, error: 8_000 };

export type Notices = ReturnType<typeof createNotices>;

/** The one short message on show. A new one replaces it. */
export function createNotices(clock: Clock) {
  const current = observable<Notice | null>(null);
  let cancelTimeout = () => {};

  function dismiss(): void {
    cancelTimeout();
    current.set(null);
  }

  function show(text: string, tone: Notice['tone'] = 'success'): void {
    cancelTimeout();
    cancelTimeout = clock.after(SHOWN_FOR_MS[tone], dismiss);
    current.set({ text, tone });
  }

  return { current, show, dismiss };
}
