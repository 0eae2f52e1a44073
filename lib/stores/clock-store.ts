import { Question } from '@/lib/domain/refusals/refusal';
import { toInstant, type Instant } from '@/lib/domain/time/calendar';
import { clockDoubt } from '@/lib/domain/time/clock';
import { markClockTold } from '@/lib/sync/peers';
import { persistedStore } from './persisted';
import { askUser } from './question-store';
import { peerList } from './sync-store';

/** What this device's clock said at its last save. */
const useLastSave = persistedStore<{ at?: Instant }>('last-save', () => ({}));

const noteSave = (at: Instant): void => void useLastSave.setState({ at });

/** Asks about a clock that has jumped, or that a paired desk disagrees with. A yes is not asked for again. */
async function questionClock(now: Instant): Promise<void> {
  const { at: last = now } = useLastSave.getState();
  const doubt = clockDoubt(last, now);
  if (doubt) {
    await askUser(new Question(`clock.${doubt}`, { moments: { now, last } }));
    noteSave(now);
  }
  const peer = peerList.all().find(({ clock }) => clock?.isTold === false);
  if (!peer?.clock) return;
  const { name, deviceId, clock } = peer;
  const theirs = toInstant(Date.parse(now) + clock.aheadMs);
  await askUser(new Question('clock.disagrees', { values: { name }, moments: { now, theirs } }));
  await markClockTold({ peers: peerList }, deviceId);
}

export async function onRightClock<Result>(now: Instant, save: () => Promise<Result>): Promise<Result> {
  await questionClock(now);
  const result = await save();
  noteSave(now);
  return result;
}
