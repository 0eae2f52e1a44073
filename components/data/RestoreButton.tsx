export const RestoreButton = (): null => null;
