import noop from 'lodash/noop';

let lastTask: Promise<void> = Promise.resolve();

/** Runs `task` once every earlier task has settled, so that multi-row changes never interleave. */
export function enqueueStorageTask<Result>(task: () => Promise<Result>): Promise<Result> {
  const result = lastTask.then(task);
  lastTask = result.then(noop, noop);
  return result;
}
