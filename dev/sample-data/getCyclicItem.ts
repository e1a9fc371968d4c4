/** Returns the item at `index` modulo the length of `items`, which must not be empty. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}
