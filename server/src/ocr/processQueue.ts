import { fork, type ChildProcess, type Serializable } from 'node:child_process';
import { ApiError } from '../http/errors';

const DEFAULT_OPTIONS = {
  env: process.env,
  /** The number of scans that may be running or waiting. */
  maxPendingScans: 8,
  scanTimeoutMs: 60_000,
  idleTimeoutMs: 120_000,
};

export type ProcessQueueOptions = Partial<typeof DEFAULT_OPTIONS>;

/**
 * Runs one step of a scan in a child process, one request at a time. The process starts on first use, and
 * again after it has idled, timed out or crashed.
 */
export class ProcessQueue<Request extends Serializable, Response> {
  private readonly options: typeof DEFAULT_OPTIONS;
  private child: ChildProcess | null = null;
  private idleTimer: NodeJS.Timeout | undefined;
  private queueTail: Promise<unknown> = Promise.resolve();
  private pendingScanCount = 0;

  constructor(
    private readonly processUrl: URL,
    options: ProcessQueueOptions = {},
  ) {
    this.options = { ...DEFAULT_OPTIONS, ...options };
  }

  close(): void {
    clearTimeout(this.idleTimer);
    this.child?.kill('SIGKILL');
    this.child = null;
  }

  async enqueueRequest(request: Request): Promise<Response> {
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
    const child = fork(this.processUrl, {
      env: this.options.env,
      serialization: 'advanced',
    });
    const clearChild = () => {
      if (this.child === child) this.child = null;
    };
    return child.on('exit', clearChild).on('error', clearChild);
  }

  private runScan(request: Request): Promise<Response> {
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
      const handleMessage = (response: Response) => {
        removeListeners();
        resolve(response);
      };
      const handleCrash = () =>
        failScan(new ApiError(502, 'reader_failed', 'The child process ended during the scan.'));
      const timer = setTimeout(
        () => failScan(new ApiError(504, 'reader_timeout', `The scan exceeded ${scanTimeoutMs} ms.`)),
        scanTimeoutMs,
      );
      child.on('message', handleMessage).on('exit', handleCrash).on('error', handleCrash);
      child.send(request);
    });
  }
}
