const TIME_SLICE_MS = 16;

export function yieldToEventLoop(delayMs = 0): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Maps `items`, yielding to rendering and input whenever a frame's time has passed. */
export async function mapInTimeSlices<Item, Result>(
  items: readonly Item[],
  transform: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStart = Date.now();
  for (const item of items) {
    results.push(transform(item));
    if (Date.now() - sliceStart >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStart = Date.now();
    }
  }
  return results;
}
