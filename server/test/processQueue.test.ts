import { expect, onTestFinished, test, vi } from 'vitest';
import { ProcessQueue, type ProcessQueueOptions } from '../src/ocr/processQueue';

function createQueue(options: ProcessQueueOptions = {}) {
  const queue = new ProcessQueue<string, number>(
    new URL('./fakes/childProcess.js', import.meta.url),
    options,
  );
  onTestFinished(() => queue.close());
  return { sendCommand: (command: string) => queue.enqueueRequest(command) };
}

test('reuses one child process for consecutive scans', async () => {
  const { sendCommand } = createQueue();
  const processId = await sendCommand('reply');
  expect(processId).not.toBe(process.pid);
  expect(await sendCommand('reply')).toBe(processId);
});

test('a crash fails only the scan that was running', async () => {
  const { sendCommand } = createQueue();
  expect(await Promise.allSettled([sendCommand('crash'), sendCommand('reply')])).toMatchObject([
    { status: 'rejected', reason: { code: 'reader_failed' } },
    { status: 'fulfilled' },
  ]);
});

test('a timeout fails only the scan that was running', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const { sendCommand } = createQueue({ scanTimeoutMs: 1000 });

  const results = Promise.allSettled([sendCommand('hang'), sendCommand('reply')]);
  await vi.advanceTimersByTimeAsync(1000);

  expect(await results).toMatchObject([
    { status: 'rejected', reason: { code: 'reader_timeout' } },
    { status: 'fulfilled' },
  ]);
});

test('refuses a scan while the queue is full', async () => {
  const { sendCommand } = createQueue({ maxPendingScans: 1 });
  expect(await Promise.allSettled([sendCommand('reply'), sendCommand('reply')])).toMatchObject([
    { status: 'fulfilled' },
    { status: 'rejected', reason: { statusCode: 503, code: 'reader_busy' } },
  ]);
});

test('ends the child process when idle', async () => {
  const processId = await createQueue({ idleTimeoutMs: 1 }).sendCommand('reply');
  // Signal 0 only checks that the process exists.
  await vi.waitFor(() => expect(() => process.kill(processId, 0)).toThrow('ESRCH'), { timeout: 30_000 });
});
