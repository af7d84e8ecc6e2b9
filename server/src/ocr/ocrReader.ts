import { fork, type ChildProcess } from 'node:child_process';
import { extname } from 'node:path';
import { ApiError } from '../http/errors';
import type { OcrRequest, OcrResponse } from './protocol';
import type { ReceiptReader } from './receiptReader';

const DEFAULT_OPTIONS = {
  // The module lies beside this one both in src/ (.ts) and in dist/ (.js).
  processUrl: new URL(`./ocrProcess${extname(import.meta.url)}`, import.meta.url),
  execArgv: process.execArgv,
  /** The number of scans that may be running or waiting. */
  maxPendingScans: 8,
  scanTimeoutMs: 60_000,
  idleTimeoutMs: 120_000,
};

export type OcrReaderOptions = Partial<typeof DEFAULT_OPTIONS>;

/**
 * Runs the engine in one child process, one scan at a time. The process starts on first use, and
 * again after it has idled, timed out or crashed.
 */
export class OcrReader implements ReceiptReader {
  private readonly options: typeof DEFAULT_OPTIONS;
  private child: ChildProcess | null = null;
  private idleTimer: NodeJS.Timeout | undefined;
  private queueTail: Promise<unknown> = Promise.resolve();
  private pendingScanCount = 0;

  constructor(options: OcrReaderOptions = {}) {
    this.options = { ...DEFAULT_OPTIONS, ...options };
  }

  read(image: Buffer): Promise<string[]> {
    return this.enqueueScan({ image, layout: 'rows' });
  }

  readPage(image: Buffer): Promise<string[]> {
    return this.enqueueScan({ image, layout: 'columns' });
  }

  close(): void {
    clearTimeout(this.idleTimer);
    this.child?.kill('SIGKILL');
    this.child = null;
  }

  private async enqueueScan(request: OcrRequest): Promise<string[]> {
    const { maxPendingScans, idleTimeoutMs } = this.options;
    if (this.pendingScanCount >= maxPendingScans) {
      throw new ApiError(503, 'reader_busy', `${maxPendingScans} scans are already pending.`, {
        'retry-after': '10',
      });
    }

    clearTimeout(this.idleTimer);
    this.pendingScanCount++;
    const scan = this.queueTail.then(() => this.runScan(request));
    this.queueTail = Promise.allSettled([scan]);
    try {
      return await scan;
    } finally {
      this.pendingScanCount--;
      if (this.pendingScanCount === 0) this.idleTimer = setTimeout(() => this.close(), idleTimeoutMs);
    }
  }

  private startChild(): ChildProcess {
    const child = fork(this.options.processUrl, {
      execArgv: this.options.execArgv,
      env: { ...process.env, ORT_DISABLE_TELEMETRY: '1' },
      serialization: 'advanced',
    });
    const clearChild = () => {
      if (this.child === child) this.child = null;
    };
    return child.on('exit', clearChild).on('error', clearChild);
  }

  private runScan(request: OcrRequest): Promise<string[]> {
    const { scanTimeoutMs } = this.options;
    const child = (this.child ??= this.startChild());

    return new Promise((resolve, reject) => {
      const removeListeners = () => {
        clearTimeout(timer);
        child.off('message', handleMessage).off('exit', handleCrash).off('error', handleCrash);
      };
      const failScan = (error: ApiError) => {
        removeListeners();
        this.close();
        reject(error);
      };
      const handleMessage = ({ lines }: OcrResponse) => {
        removeListeners();
        resolve(lines);
      };
      const handleCrash = () =>
        failScan(new ApiError(502, 'reader_failed', 'The OCR process ended during the scan.'));
      const timer = setTimeout(
        () => failScan(new ApiError(504, 'reader_timeout', `The scan exceeded ${scanTimeoutMs} ms.`)),
        scanTimeoutMs,
      );
      child.on('message', handleMessage).on('exit', handleCrash).on('error', handleCrash);
      child.send(request);
    });
  }
}
