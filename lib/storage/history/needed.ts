/**
 * Thrown by the books when an answer needs records that are still on the disk. Awaiting it reads them.
 * Being awaitable, it also suspends any React component that meets it, which then renders again.
 */
export class HistoryNeeded implements PromiseLike<void> {
  private reading: Promise<void> | undefined;

  constructor(
    readonly names: string[],
    private readonly read: (names: string[]) => Promise<void>,
  ) {}

  then: PromiseLike<void>['then'] = (onRead, onFailed) =>
    (this.reading ??= this.read(this.names)).then(onRead, onFailed);
}

/** Asks until the answer has all its records. */
export async function withHistory<Answer>(
  ask: () => Answer,
  read: (names: string[]) => Promise<void>,
): Promise<Answer> {
  for (;;) {
    try {
      return ask();
    } catch (error) {
      if (!(error instanceof HistoryNeeded)) throw error;
      await read(error.names);
    }
  }
}
