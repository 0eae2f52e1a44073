import type { StayChange } from '../records/stays';
import { knowledgeOf } from './changes';
import type { Step } from './terms';

/** One desk changed the time billed, and another checked the guest out without knowing of it. Both hold. */
export interface UnseenDates {
  dates: StayChange;
  checkOut: StayChange;
}

/** `changes` are all of the stay's, and `steps` those that hold. */
export function unseenDatesIn(changes: StayChange[], steps: Step[]): UnseenDates | undefined {
  const [first, stay] = [steps[0], steps.at(-1)?.after.stay];
  const knows = stay?.status === 'checked_out' && knowledgeOf(changes);
  if (!first || !knows) return undefined;
  const dates = steps.findLast(({ change }) => change.kind === 'period')?.change;
  const checkOuts = changes.filter((change) => change.kind === 'status' && change.status === 'checked_out');
  const checkOut = steps.findLast(({ change }) => checkOuts.includes(change))?.change;
  if (!dates || !checkOut || knows(dates, checkOut) || checkOuts.some((each) => knows(each, dates))) return undefined;
  const seen = steps.findLast(
    ({ change }) => (change.kind === 'period' || change.kind === 'carried') && knows(checkOut, change),
  );
  return (seen?.after ?? first.before).stay.units === stay.units ? undefined : { dates, checkOut };
}
