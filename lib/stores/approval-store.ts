import { create } from 'zustand';
import type { ManagerNeeded } from '@/lib/domain/staff/roles';

export interface ApprovalRequest {
  refusal: ManagerNeeded;
  /** With the manager whose PIN was given, or without one to cancel. */
  answer(managerId?: string): void;
}

/** The action that is waiting for a manager's PIN. */
export const useApproval = create<{ request?: ApprovalRequest }>()(() => ({}));

/** Resolves with the manager who approves. Rejects with the refusal on Cancel, or while another action is waiting. */
export function askManager(refusal: ManagerNeeded): Promise<string> {
  return new Promise((resolve, reject) => {
    if (useApproval.getState().request) return reject(refusal);
    const answer = (managerId?: string): void => {
      useApproval.setState({ request: undefined });
      if (managerId) resolve(managerId);
      else reject(refusal);
    };
    useApproval.setState({ request: { refusal, answer } });
  });
}
