import { setImmediate } from 'node:timers/promises';

const TIME_SLICE_MS = 10;

/** Runs `tasks` in order and returns their results. Yields to the event loop whenever a time slice is used up. */
export async function runInTimeSlices<Result>(tasks: readonly (() => Result)[]): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStart = performance.now();
  for (const runTask of tasks) {
    if (performance.now() - sliceStart >= TIME_SLICE_MS) {
      await setImmediate();
      sliceStart = performance.now();
    }
    results.push(runTask());
  }
  return results;
}
