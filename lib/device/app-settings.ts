import { Linking } from 'react-native';

/** Opens the system's page of this app's permissions. */
export const openAppSettings = (): Promise<void> => Linking.openSettings();
