import { useReducer, useState } from 'react';
import { perform, rehearse, type Action, type Actor } from '@/lib/actions/desk';
import { signalOutcome } from '@/lib/device/haptics';
import { newId } from '@/lib/device/random';
import { tierAt } from '@/lib/domain/plans/entitlement';
import { Question, Refusal } from '@/lib/domain/refusals/refusal';
import { workingManagers } from '@/lib/domain/staff/profiles';
import { ManagerNeeded } from '@/lib/domain/staff/roles';
import { HistoryNeeded } from '@/lib/storage/history/needed';
import { askManager } from '@/lib/stores/approval-store';
import { onRightClock } from '@/lib/stores/clock-store';
import { useDevice } from '@/lib/stores/device-store';
import { useEntitlement } from '@/lib/stores/entitlement-store';
import { askUser } from '@/lib/stores/question-store';
import { useSignedInStaff } from '@/lib/stores/staff-store';
import { currentInstant } from './use-now';
import { useStore } from './use-store';

export function currentActor(): Actor {
  const now = currentInstant();
  return {
    now,
    newId,
    deviceId: useDevice.getState().deviceId,
    staffId: useSignedInStaff.getState().staffId,
    tier: tierAt(useEntitlement.getState().entitlement, now),
  };
}

export interface Preview<Result> {
  result?: Result;
  refusal?: Refusal;
  /** `run` would ask for a manager's PIN. The result is what follows if it is given. */
  needsManager?: boolean;
}

export interface BoundAction<Input, Result> {
  /** Asks its questions, and for a manager's PIN if need be, and resolves once the commit is written. Rejects with nothing changed. */
  run(input: Input): Promise<Result>;
  /** What `run` would do now, without writing. It is empty without an input, and while history is being read. */
  preview(input: Input | undefined): Preview<Result>;
}

type Grants = Pick<Actor, 'approvedBy' | 'confirmed'>;

const answered = (granted: Grants, { key }: Question): Grants => ({
  ...granted,
  confirmed: [...(granted.confirmed ?? []), key],
});

/** What is done from the PIN screen `trustsClock`, since no question can be shown there. */
export function useAction<Input, Result>(
  action: Action<Input, Result>,
  { trustsClock = false } = {},
): BoundAction<Input, Result> {
  const store = useStore();
  const [, renderAgain] = useReducer((renders: number) => renders + 1, 0);

  /** Each question is taken as answered with yes, and a manager's PIN as given. */
  function preview(input: Input, granted: Grants = {}): Preview<Result> {
    try {
      return { result: rehearse(store.books, { ...currentActor(), ...granted }, action, input).result };
    } catch (error) {
      if (error instanceof HistoryNeeded) {
        // Suspending would take the form out of sight in the middle of typing.
        error.then(renderAgain, renderAgain);
        return {};
      }
      if (error instanceof Question) return preview(input, answered(granted, error));
      if (!(error instanceof Refusal)) throw error;
      if (!(error instanceof ManagerNeeded) || 'approvedBy' in granted) return { refusal: error };
      return { ...preview(input, { ...granted, approvedBy: workingManagers(store.books)[0]?.id }), needsManager: true };
    }
  }

  async function performOrAsk(input: Input, granted: Grants = {}): Promise<Result> {
    try {
      return await perform(store, { ...currentActor(), ...granted }, action, input);
    } catch (error) {
      if (!(error instanceof Question || (error instanceof ManagerNeeded && !granted.approvedBy))) throw error;
      // Nobody is asked about what would be refused anyway.
      const { refusal } = preview(input, granted);
      if (refusal) throw refusal;
      if (!(error instanceof Question)) return performOrAsk(input, { ...granted, approvedBy: await askManager(error) });
      await askUser(error);
      return performOrAsk(input, answered(granted, error));
    }
  }

  return {
    run(input) {
      const performed = trustsClock ? performOrAsk(input) : onRightClock(currentInstant(), () => performOrAsk(input));
      performed.then(
        () => signalOutcome(true),
        () => signalOutcome(false),
      );
      return performed;
    },
    preview: (input) => (input === undefined ? {} : preview(input)),
  };
}

/** The id of the record that a form will save, the same however often it is saved. */
export function useRecordId(existing?: string): string {
  const [fresh] = useState(newId);
  return existing ?? fresh;
}
