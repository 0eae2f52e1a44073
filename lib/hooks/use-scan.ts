import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { replaceDocument, type GuestChoice } from '@/lib/actions/guests';
import { askForCamera, isCameraAllowed } from '@/lib/device/camera';
import { shrinkImage, type Crop } from '@/lib/device/images';
import { textReader, type DocumentText } from '@/lib/device/text-reader';
import type { Guest } from '@/lib/domain/records/lodging';
import { useSaveGuest } from './use-guests';
import { useStore } from './use-store';

/** Keeps a passport's small print legible, and a backup with many documents small. */
const MAX_SIDE = 1280;

interface Scan {
  /** A data URI. It is written nowhere until the guest is saved. */
  picture: string;
  text: DocumentText;
}

/** The open guest forms, the topmost last. A picture is too large to travel as a route's parameter. */
const receivers: ((scan: Scan) => void)[] = [];

export function useScanReceiver(receive: (scan: Scan) => void): void {
  const onScan = useEffectEvent(receive);
  useEffect(() => {
    const receiver = (scan: Scan): void => onScan(scan);
    receivers.push(receiver);
    return () => void receivers.splice(receivers.indexOf(receiver), 1);
  }, []);
}

export const isScanAwaited = (): boolean => receivers.length > 0;

/** Crops and reads a photo, and hands both to the guest form that asked. */
export async function deliverScan(photoUri: string, crop: Crop): Promise<void> {
  const receiver = receivers.at(-1);
  const picture = await shrinkImage(photoUri, { maxSide: MAX_SIDE, crop, format: 'jpeg' });
  // The picture is worth keeping even if it can't be read.
  const text = await textReader.read(picture).catch(() => ({}));
  if (receiver && receivers.includes(receiver)) receiver({ picture, text });
}

/** Asks for the camera, and notices when it has been allowed in the settings. Undefined until the user answers. */
export function useCameraAllowed(): boolean | undefined {
  const [allowed, setAllowed] = useState<boolean>();
  useEffect(() => {
    askForCamera().then(setAllowed, () => setAllowed(false));
    const waking = AppState.addEventListener('change', async (state) => {
      if (state === 'active' && (await isCameraAllowed().catch(() => false))) setAllowed(true);
    });
    return () => waking.remove();
  }, []);
  return allowed;
}

/** Null where the picture is not on this device, and undefined while it is being read. */
export function useDocumentPicture(name: string): string | null | undefined {
  const { pictures } = useStore();
  const queryFn = async (): Promise<string | null> => (await pictures.read(name)) ?? null;
  return useQuery({ queryKey: ['document', name], queryFn, gcTime: 0 }).data;
}

/** Runs a save that names a guest, with their scan as its picture. Without one, they keep the picture that they have. */
export function useSaveWithScan() {
  const store = useStore();
  return <Choice extends GuestChoice, Result>(guest: Choice, scan: string, save: (guest: Choice) => Promise<Result>) =>
    scan
      ? replaceDocument(store, 'id' in guest ? guest.id : undefined, scan, (docImageUri) =>
          save({ ...guest, docImageUri }),
        )
      : save(guest);
}

export function useRemoveDocument(): (guest: Guest) => Promise<unknown> {
  const store = useStore();
  const { run } = useSaveGuest();
  return ({ id, fullName }) =>
    replaceDocument(store, id, undefined, (docImageUri) => run({ id, fullName, docImageUri }));
}
