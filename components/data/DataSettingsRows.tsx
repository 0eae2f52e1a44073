export const DataSettingsRows = (): null => null;
