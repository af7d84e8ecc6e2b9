// React Native provides these globals, but its type definitions omit them.
declare function requestIdleCallback(callback: () => void): number;
declare function cancelIdleCallback(handle: number): void;

/** Runs `tasks` in order, one per idle period. Returns a function that cancels those that have not run. */
export function runWhenIdle(tasks: readonly (() => void)[]): () => void {
  let handle: number | undefined;

  function scheduleTask(index: number) {
    const task = tasks[index];
    handle =
      task &&
      requestIdleCallback(() => {
        scheduleTask(index + 1);
        task();
      });
  }

  scheduleTask(0);
  return () => {
    if (handle !== undefined) cancelIdleCallback(handle);
  };
}
