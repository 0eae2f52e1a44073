import { createContext, use } from 'react';

export const LOCK_ICON = 'lock-outline';

/** Whether a manager is at the desk. Before the books are open, nothing is locked. */
export const IsManagerContext = createContext(true);

export interface Lockable {
  /** For desk staff it shows a lock, and does not open. */
  managerOnly?: boolean;
}

export const useLocked = (managerOnly: boolean | undefined): boolean => managerOnly === true && !use(IsManagerContext);
