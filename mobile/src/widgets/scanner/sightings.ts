import type { Clock } from '@/devices/types';

/** Longer than a shaking hand or a refocus hides a label, and shorter than reaching for the next. */
const OUT_OF_VIEW_MS = 1200;

/**
 * A camera reports a label for as long as it is in view. The returned function is true only for
 * the first report, until that label has been out of view again.
 */
export function trackSightings(clock: Pick<Clock, 'now'>): (code: string) => boolean {
  const lastSeen = new Map<string, number>();

  return function isNewSighting(code) {
    const now = clock.now().getTime();
    const before = lastSeen.get(code) ?? -Infinity;
    lastSeen.set(code, now);
    return now - before > OUT_OF_VIEW_MS;
  };
}
