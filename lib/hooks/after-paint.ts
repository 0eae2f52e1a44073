const due = new Set<() => void>();

function doAllDue(): void {
  for (const work of due) if (due.delete(work)) work();
}

/**
 * Does work once the next frame is on the screen, so that it holds up no figure. All that waits for one frame is done
 * together, and so makes one render. Gives the function that calls it off.
 */
export function afterPaint(work: () => void): () => void {
  const frame = requestAnimationFrame(() => {
    due.add(work);
    requestAnimationFrame(doAllDue);
  });
  return () => {
    cancelAnimationFrame(frame);
    due.delete(work);
  };
}
