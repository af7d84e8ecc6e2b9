import { expect, onTestFinished, test, vi } from 'vitest';
import { OcrReader, type OcrReaderOptions } from '../src/ocr/ocrReader';

function createReader(options: OcrReaderOptions = {}) {
  const processUrl = new URL('./fakes/ocrProcess.js', import.meta.url);
  const reader = new OcrReader({ processUrl, execArgv: [], ...options });
  onTestFinished(() => reader.close());
  return { sendCommand: async (command: string) => Number((await reader.read(Buffer.from(command)))[0]) };
}

test('reuses one child process for consecutive scans', async () => {
  const { sendCommand } = createReader();
  const processId = await sendCommand('reply');
  expect(processId).not.toBe(process.pid);
  expect(await sendCommand('reply')).toBe(processId);
});

test('a crash fails only the scan that was running', async () => {
  const { sendCommand } = createReader();
  expect(await Promise.allSettled([sendCommand('crash'), sendCommand('reply')])).toMatchObject([
    { status: 'rejected', reason: { code: 'reader_failed' } },
    { status: 'fulfilled' },
  ]);
});

test('a timeout fails only the scan that was running', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const { sendCommand } = createReader({ scanTimeoutMs: 1000 });

  const results = Promise.allSettled([sendCommand('hang'), sendCommand('reply')]);
  await vi.advanceTimersByTimeAsync(1000);

  expect(await results).toMatchObject([
    { status: 'rejected', reason: { code: 'reader_timeout' } },
    { status: 'fulfilled' },
  ]);
});

test('refuses a scan while the queue is full', async () => {
  const { sendCommand } = createReader({ maxPendingScans: 1 });
  expect(await Promise.allSettled([sendCommand('reply'), sendCommand('reply')])).toMatchObject([
    { status: 'fulfilled' },
    { status: 'rejected', reason: { statusCode: 503, code: 'reader_busy' } },
  ]);
});

test('ends the child process when idle', async () => {
  const processId = await createReader({ idleTimeoutMs: 1 }).sendCommand('reply');
  // Signal 0 only checks that the process exists.
  await vi.waitFor(() => expect(() => process.kill(processId, 0)).toThrow('ESRCH'), { timeout: 30_000 });
});
