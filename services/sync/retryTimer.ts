const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 10_000;

/** Lets a loop wait for a jittered exponential backoff, or for work, and lets other code end that wait. */
export class RetryTimer {
  private failureCount = 0;
  private endWait: (() => void) | null = null;

  waitForWake(): Promise<void> {
    return new Promise((resolve) => {
      this.endWait = resolve;
    });
  }

  async waitAfterFailure(): Promise<void> {
    const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** this.failureCount, MAX_DELAY_MS);
    this.failureCount += 1;
    const timer = setTimeout(() => this.wake(), delayMs * (0.5 + Math.random() / 2));
    await this.waitForWake();
    clearTimeout(timer);
  }

  reset(): void {
    this.failureCount = 0;
  }

  wake(): void {
    this.endWait?.();
  }
}
