import { Share } from 'react-native';

/** Opens the system's share sheet, which can't tell whether anything was sent. */
export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}
