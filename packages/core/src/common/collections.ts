import { memoize } from './memoize';

/** Hermes lacks `Map.groupBy`. */
export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key) {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const indexById = memoize(
  (rows: readonly { id: string }[]) => new Map(rows.map((row) => [row.id, row])),
) as unknown as <Item extends { id: string }>(rows: readonly Item[]) => ReadonlyMap<string, Item>;
