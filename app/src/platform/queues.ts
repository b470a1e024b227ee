/** Runs tasks one at a time, in the order given. A failure goes to its own caller alone. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = last.then(task);
    last = Promise.allSettled([result]);
    return result;
  };
}

/** Calls made while `task` runs share one more run after it, so each sees data newer than itself. */
export function coalesce<Result>(task: () => Promise<Result>): () => Promise<Result> {
  const enqueue = createQueue();
  let waiting: Promise<Result> | null = null;
  return () =>
    (waiting ??= enqueue(() => {
      waiting = null;
      return task();
    }));
}
