/** Returns a copy of `items` with the element at `fromIndex` moved to `toIndex`. */
export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const result = [...items];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}

/** Returns a copy of `items` without `item` if it is present, and with it appended otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
