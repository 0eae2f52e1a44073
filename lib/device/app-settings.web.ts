import { Refusal } from '@/lib/domain/refusals/refusal';

/** A page can't open the browser's settings, so it says where they are. */
export async function openAppSettings(): Promise<void> {
  throw new Refusal('scan.browserSettings');
}
