let waiting: Set<() => void> | undefined;

function startWaiting(): Set<() => void> {
  const batch = new Set<() => void>();
  requestAnimationFrame(() => {
    waiting = undefined;
    requestAnimationFrame(() => batch.forEach((work) => work()));
  });
  return batch;
}

/**
 * Does work once the next frame is on the screen, so that it holds up no figure. All that waits for one frame is done
 * together, and so makes one render. Gives the function that calls it off.
 */
export function afterPaint(work: () => void): () => void {
  const batch = (waiting ??= startWaiting()).add(work);
  return () => void batch.delete(work);
}
