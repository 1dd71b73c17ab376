export function insertItem<Item>(items: Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function hasItem(items: { id: string }[], id: string): boolean {
  return items.some((item) => item.id === id);
}

export function removeItem<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

export function updateItem<Item extends { id: string }>(
  items: Item[],
  id: string,
  update: (item: Item) => Item
): Item[] {
  return items.map((item) => (item.id === id ? update(item) : item));
}
