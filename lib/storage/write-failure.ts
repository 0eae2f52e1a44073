import { DiskFullError } from '@/lib/device/disk-types';
import { Refusal } from '@/lib/domain/refusals/refusal';

/** Turns a failed write into the message that nothing was recorded. */
export function refuseWrite(error: unknown): never {
  if (error instanceof Refusal) throw error;
  throw new Refusal(error instanceof DiskFullError ? 'data.write.diskFull' : 'data.write.failed');
}
