import { create } from 'zustand';
import { reportError } from '../platform/crashReporter';

export type StorageProblem =
  | 'saveFailed'
  /** Stored data was damaged. It is kept under another key, and the app goes on without it. */
  | 'setAside'
  /** Stored data could not be opened this time. It is untouched, and is not saved over. */
  | 'loadFailed';

/** What the user has yet to be told, oldest first. */
export const useStorageProblems = create<{ problems: StorageProblem[] }>(() => ({ problems: [] }));

export function raiseProblem(problem: StorageProblem, cause: unknown): void {
  reportError(cause, `using storage (${problem})`);
  useStorageProblems.setState(({ problems }) => ({
    problems: [...new Set([...problems, problem])],
  }));
}

export function dismissProblem(problem: StorageProblem): void {
  useStorageProblems.setState(({ problems }) => ({
    problems: problems.filter((other) => other !== problem),
  }));
}

/** Whether `work` succeeded. If not, the user is told. */
export async function attempt(problem: StorageProblem, work: () => Promise<void>) {
  try {
    await work();
    return true;
  } catch (error) {
    raiseProblem(problem, error);
    return false;
  }
}
