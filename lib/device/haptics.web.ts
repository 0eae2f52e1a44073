/** A browser logs an error for a vibration that no tap asked for, so it gets none. */
export function signalOutcome(_succeeded: boolean): void {}
