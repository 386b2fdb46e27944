export function idsOf<Id>(items: readonly { id: Id }[]): Id[] {
  return items.map((item) => item.id);
}

export function byId<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Each value once, without the nulls and undefineds. */
export function distinct<Value>(values: readonly (Value | null | undefined)[]): Value[] {
  return [...new Set(values)].filter((value) => value != null);
}
