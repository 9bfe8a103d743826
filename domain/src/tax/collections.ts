import { groupBy } from '../collections';

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

export function sumAmounts(items: readonly { amount: number }[]): number {
  return items.reduce((total, { amount }) => total + amount, 0);
}

export function sortByDay<Item>(items: readonly Item[], getDay: (item: Item) => string): Item[] {
  const itemsByDay = groupBy(items, getDay);
  return [...itemsByDay.keys()].sort().flatMap((day) => itemsByDay.get(day) ?? []);
}
