import type { FastifyInstance } from 'fastify';

export type StartTask = (name: string, task: () => Promise<void>) => void;

/** Returns a function that starts work which no response waits for. Failures are logged, and shutdown waits. */
export function createTaskStarter(app: FastifyInstance): StartTask {
  const runningTasks = new Set<Promise<void>>();
  app.addHook('onClose', async () => {
    await Promise.all(runningTasks);
  });

  return (name, task) => {
    const runningTask = task()
      .catch((error: unknown) => app.log.error({ err: error }, `${name} failed`))
      .finally(() => runningTasks.delete(runningTask));
    runningTasks.add(runningTask);
  };
}
