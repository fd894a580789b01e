/** Runs a task once all that were handed in before it have ended. */
export type Queue = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    // A failure goes to the task's own caller, and does not stop the next task.
    last = result.catch(() => null);
    return result;
  };
}
