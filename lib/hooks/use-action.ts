import { useState } from 'react';
import { perform, rehearse, type Action, type Actor } from '@/lib/actions/desk';
import { signalOutcome } from '@/lib/device/haptics';
import { newId } from '@/lib/device/random';
import { tierAt } from '@/lib/domain/plans/entitlement';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { workingManagers } from '@/lib/domain/staff/profiles';
import { ManagerNeeded } from '@/lib/domain/staff/roles';
import { askManager } from '@/lib/stores/approval-store';
import { useDevice } from '@/lib/stores/device-store';
import { useEntitlement } from '@/lib/stores/entitlement-store';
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
  /** Asks for a manager's PIN if need be, and resolves once the commit is written. Rejects with nothing changed. */
  run(input: Input): Promise<Result>;
  /** What `run` would do now, without writing. No input gives an empty preview. */
  preview(input: Input | undefined): Preview<Result>;
}

export function useAction<Input, Result>(action: Action<Input, Result>): BoundAction<Input, Result> {
  const store = useStore();

  function rehearseWith(approvedBy: string | undefined, input: Input): Preview<Result> {
    try {
      return { result: rehearse(store.books, { ...currentActor(), approvedBy }, action, input).result };
    } catch (error) {
      if (error instanceof Refusal) return { refusal: error };
      throw error;
    }
  }

  function preview(input: Input): Preview<Result> {
    const alone = rehearseWith(undefined, input);
    if (!(alone.refusal instanceof ManagerNeeded)) return alone;
    return { ...rehearseWith(workingManagers(store.books)[0]?.id, input), needsManager: true };
  }

  async function performOrAsk(input: Input): Promise<Result> {
    try {
      return await perform(store, currentActor(), action, input);
    } catch (error) {
      if (!(error instanceof ManagerNeeded)) throw error;
      // No manager is fetched for what would be refused anyway.
      const { refusal } = preview(input);
      if (refusal) throw refusal;
      const approvedBy = await askManager(error);
      return perform(store, { ...currentActor(), approvedBy }, action, input);
    }
  }

  return {
    run(input) {
      const performed = performOrAsk(input);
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
