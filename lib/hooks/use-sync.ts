export function useSyncListener(): void {}
