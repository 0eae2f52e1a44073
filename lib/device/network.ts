import NetInfo from '@react-native-community/netinfo';

// By default netinfo polls a Google address. Without that, only `isConnected` means anything.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** What iOS gives for an interface without an address. */
const NO_ADDRESS = '0.0.0.0';

/** Whether the device is on any network. Nothing is contacted to find out. */
export async function isOnline(): Promise<boolean> {
  return (await NetInfo.fetch()).isConnected !== false;
}

/** Tells the present state, then each change of network. Gives the function that stops it. */
export function watchOnline(listener: (online: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}

/** This device's IPv4 address and mask on its Wi-Fi, also where mobile data carries the internet. */
export async function wifiAddress(): Promise<{ address: string; subnet: string } | undefined> {
  const { type, details } = await NetInfo.fetch('wifi');
  if (type !== 'wifi' || !details.ipAddress || details.ipAddress === NO_ADDRESS || !details.subnet) return undefined;
  return { address: details.ipAddress, subnet: details.subnet };
}
