/** The item at that index, starting over when the list runs out. */
export function inTurn<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('There is nothing to take in turn');
  return item;
}
