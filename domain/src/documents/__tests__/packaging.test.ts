import { describe, expect, it } from 'vitest';

import { acceptedInExcess, packagingNeededFor } from '../packaging';

describe('acceptedInExcess', () => {
  it.each([
    [{ held: 5, issued: 0, accepted: 5 }, 0],
    [{ held: 5, issued: 0, accepted: 7 }, 2],
    [{ held: 5, issued: 4, accepted: 7 }, 2],
    [{ held: -3, issued: 0, accepted: 1 }, 1],
  ])('of %o is %i', (swap, excess) => {
    expect(acceptedInExcess(swap)).toBe(excess);
  });
});

describe('packagingNeededFor', () => {
  it('takes one box for a weighed line, whatever its weight', () => {
    const lines = [{ productId: 'cheddar', qty: '2.75', weighted: true }];
    const products = new Map([['cheddar', { packagingId: 'box' }]]);

    expect(packagingNeededFor(lines, products)).toEqual(new Map([['box', 1]]));
  });
});
