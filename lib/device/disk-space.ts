import { Refusal } from '@/lib/domain/refusals/refusal';

/** Refuses a job before it starts, and says how much storage it lacks. */
export function checkRoom(neededBytes: number, freeBytes: number): void {
  const megabytes = Math.ceil((neededBytes - freeBytes) / 1e6);
  if (megabytes > 0) throw new Refusal('data.file.noRoom', { values: { megabytes } });
}
