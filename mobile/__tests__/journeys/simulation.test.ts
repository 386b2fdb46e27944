import { simulate } from '@vanround/dev/simulation/simulate';

test.each(['1', '2', '3'])(
  'nothing is lost or doubled under random faults, seed %s',
  async (seed) => {
    const { feed, violations } = await simulate({ seed, operations: 100 });

    expect(violations).toEqual([]);
    expect(feed.length).toBeGreaterThan(40);
  },
);
