import { afterEach, expect, test, vi } from 'vitest';
import { runInTimeSlices } from './timeSlices';

afterEach(() => vi.restoreAllMocks());

/** Runs two tasks of `durationMs` each. Each returns whether the event loop has run since the start. */
function runTwoTasks(durationMs: number) {
  let now = 0;
  vi.spyOn(performance, 'now').mockImplementation(() => now);
  let hasEventLoopRun = false;
  setImmediate(() => (hasEventLoopRun = true));
  const runTask = () => {
    now += durationMs;
    return hasEventLoopRun;
  };
  return runInTimeSlices([runTask, runTask]);
}

test('yields after a long task', async () => {
  expect(await runTwoTasks(50)).toEqual([false, true]);
});

test('does not yield between short tasks', async () => {
  expect(await runTwoTasks(1)).toEqual([false, false]);
});
