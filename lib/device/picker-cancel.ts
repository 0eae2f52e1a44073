/** Undefined if the user cancels. The pickers report that as an error, and any other error is passed on. */
export function unlessCancelled<Picked>(picking: Promise<Picked>): Promise<Picked | undefined> {
  return picking.catch((error: unknown) => {
    if (error instanceof Error && /cancelled by the user/i.test(error.message)) return undefined;
    throw error;
  });
}
