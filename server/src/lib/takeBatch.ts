/** Removes and returns the oldest members, up to `size` of them. */
export function takeBatch<Item>(waiting: Set<Item>, size: number): Item[] {
  const batch: Item[] = [];
  for (const item of waiting) {
    if (batch.length === size) {
      break;
    }
    batch.push(item);
    waiting.delete(item);
  }
  return batch;
}
