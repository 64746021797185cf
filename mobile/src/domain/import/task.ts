/** A computation that yields its progress, from 0 to 1, wherever it can be suspended. */
export type Task<Result> = Generator<number, Result, void>;

export function runTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
