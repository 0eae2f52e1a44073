const SLICE_MS = 12;
const ITEMS_PER_STEP = 100;

/** Repeats a short step until it says that all is done, with pauses in which a tap gets through. */
export async function inSlices(step: () => boolean): Promise<void> {
  let start = performance.now();
  while (!step()) {
    if (performance.now() - start < SLICE_MS) continue;
    await new Promise((resolve) => setTimeout(resolve));
    start = performance.now();
  }
}

export function eachInSlices<Item>(items: Item[], visit: (item: Item) => void): Promise<void> {
  let done = 0;
  return inSlices(() => {
    items.slice(done, (done += ITEMS_PER_STEP)).forEach(visit);
    return done >= items.length;
  });
}
