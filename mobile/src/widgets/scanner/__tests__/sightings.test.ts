import { testClock } from '@vanround/dev/testing/phone/clock';

import { trackSightings } from '../sightings';

/** Counts the scans in a camera's reports, each a code and the milliseconds since the last. */
function scansIn(reports) {
  const clock = testClock('2027-01-07T09:00:00Z');
  const isNewSighting = trackSightings(clock);
  return reports.filter(([code, pause]) => {
    clock.advance(pause);
    return isNewSighting(code);
  }).length;
}

test('a label held in view for ten seconds is one scan', () => {
  expect(scansIn(Array(100).fill(['coffee', 100]))).toBe(1);
});

test('the same label counts again once it has been out of view', () => {
  expect(scansIn(Array(2).fill(['coffee', 2000]))).toBe(2);
});

test('two labels in view together are one scan each', () => {
  expect(scansIn(['coffee', 'tea', 'coffee', 'tea'].map((code) => [code, 50]))).toBe(2);
});
