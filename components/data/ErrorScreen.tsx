export const ErrorScreen = (_props: { error: Error; retry(): Promise<void> }): null => null;
