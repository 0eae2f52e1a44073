import { useState } from 'react';
import { perform, rehearse, type Action, type Actor } from '@/lib/actions/desk';
import { signalOutcome } from '@/lib/device/haptics';
import { newId } from '@/lib/device/random';
import { tierAt } from '@/lib/domain/plans/entitlement';
import { Refusal } from '@/lib/domain/refusals/refusal';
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
}

export interface BoundAction<Input, Result> {
  /** Resolves once the commit is written. Rejects, with nothing changed, otherwise. */
  run(input: Input): Promise<Result>;
  /** What `run` would do now, without writing. No input gives an empty preview. */
  preview(input: Input | undefined): Preview<Result>;
}

export function useAction<Input, Result>(action: Action<Input, Result>): BoundAction<Input, Result> {
  const store = useStore();
  return {
    run(input) {
      const performed = perform(store, currentActor(), action, input);
      performed.then(
        () => signalOutcome(true),
        () => signalOutcome(false),
      );
      return performed;
    },
    preview(input) {
      if (input === undefined) return {};
      try {
        return { result: rehearse(store.books, currentActor(), action, input).result };
      } catch (error) {
        if (error instanceof Refusal) return { refusal: error };
        throw error;
      }
    },
  };
}

/** The id of the record that a form will save, the same however often it is saved. */
export function useRecordId(existing?: string): string {
  const [fresh] = useState(newId);
  return existing ?? fresh;
}
