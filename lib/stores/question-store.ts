import { create } from 'zustand';
import type { Question } from '@/lib/domain/refusals/refusal';

/** The question that an action is waiting on. */
export const useQuestion = create<{ asked?: { question: Question; answer(isRight: boolean): void } }>()(() => ({}));

/** Resolves if the user says that it is right. Otherwise rejects with the question, for the form to show. */
export function askUser(question: Question): Promise<void> {
  return new Promise((resolve, reject) => {
    if (useQuestion.getState().asked) return reject(question);
    const answer = (isRight: boolean): void => {
      useQuestion.setState({ asked: undefined });
      if (isRight) resolve();
      else reject(question);
    };
    useQuestion.setState({ asked: { question, answer } });
  });
}
