/** Returns a copy of `items` in ascending order of `getKey`. Equal items keep their order. */
export function sortBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | number,
): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}

/** Returns the `items` whose id does not occur in `knownItems`. */
export function excludeKnownIds<Item extends { id: string }>(
  items: readonly Item[],
  knownItems: readonly { id: string }[],
): Item[] {
  const knownIds = new Set(knownItems.map(({ id }) => id));
  return items.filter(({ id }) => !knownIds.has(id));
}
