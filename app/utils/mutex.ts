export type RunExclusive = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs its tasks one at a time, in call order. */
export function createMutex(): RunExclusive {
  let previousTask: Promise<unknown> = Promise.resolve();

  return (task) => {
    const result = previousTask.then(task, task);
    previousTask = result;
    return result;
  };
}
