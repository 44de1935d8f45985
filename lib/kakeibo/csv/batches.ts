export const BATCH_SIZE = 2000;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Yields to the event loop between batches, so touches and rendering are handled meanwhile. */
export async function forEachBatch<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[], startIndex: number) => void | Promise<void>,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    if (startIndex > 0) await yieldToEventLoop();
    await processBatch(items.slice(startIndex, startIndex + BATCH_SIZE), startIndex);
  }
}

export async function filterInBatches<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): Promise<Item[]> {
  const matches: Item[] = [];
  await forEachBatch(items, (batch) => {
    matches.push(...batch.filter(predicate));
  });
  return matches;
}

export function forEachInBatches<Item>(
  items: readonly Item[],
  processItem: (item: Item) => void,
): Promise<void> {
  return forEachBatch(items, (batch) => batch.forEach(processItem));
}
