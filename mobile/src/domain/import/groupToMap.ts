/** `Map.groupBy`, which Hermes lacks. Keys come from files, so a plain object would be unsafe. */
export function groupToMap<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): Map<string, [Item, ...Item[]]> {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
