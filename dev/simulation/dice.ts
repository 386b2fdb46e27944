import { createHash } from 'node:crypto';

import { inTurn } from '../demo/inTurn';

export type Dice = ReturnType<typeof diceFor>;

/** The same seed gives the same throws. */
export function diceFor(seed: string) {
  let throws = 0;

  function between(lowest: number, highest: number): number {
    const bits = createHash('sha256').update(`${seed}/${throws++}`).digest().readUInt32BE();
    return lowest + (bits % (highest - lowest + 1));
  }

  return {
    between,
    chance: (percent: number) => between(1, 100) <= percent,
    pick: <Item>(items: readonly Item[]) => inTurn(items, between(0, items.length - 1)),
    amount: (highest: number) => (between(1, highest * 100) / 100).toFixed(2),
  };
}
