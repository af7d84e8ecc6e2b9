import type { KitchenStore } from '../../stores/kitchen/kitchenStore';
import type { QueuedMutation } from '../../stores/kitchen/types';
import type { ApiClient } from '../api/client';
import { ApiError, getErrorCode, isTransientError, UNREACHABLE_CODE } from '../api/errors';
import { fetchChanges, sendMutation } from './requests';
import { RetryTimer } from './retryTimer';

export interface SyncLoopOptions {
  api: ApiClient;
  store: KitchenStore;
  householdId: string;
  onConflict(conflict: { label: string; changedBy: string }): void;
  /** Called when the user is no longer a member of `householdId`. */
  onHouseholdLost(): void;
}

const HOUSEHOLD_LOST_CODE = 'household_required';

/** Sends the queued mutations in order, one at a time, and long-polls for the household's changes. */
export class SyncLoop {
  private readonly options: SyncLoopOptions;
  private readonly pollTimer = new RetryTimer();
  private readonly flushTimer = new RetryTimer();
  private pollController = new AbortController();
  private isForeground = true;
  private isSuspended = false;
  /** Aborted while the loop is stopped. */
  private runController: AbortController | null = null;

  constructor(options: SyncLoopOptions) {
    this.options = options;
    options.store.subscribe((state, previous) => {
      const isFirstWaitingEntry = findWaitingEntry(state.queue) && !findWaitingEntry(previous.queue);
      // In a later task, so that the tap's result renders before the request is built.
      if (isFirstWaitingEntry) setTimeout(() => this.flushTimer.wake());
    });
  }

  start(): void {
    this.runController = new AbortController();
    void this.runPollLoop(this.runController.signal);
    void this.runFlushLoop(this.runController.signal);
  }

  stop(): void {
    this.isSuspended = false;
    this.runController?.abort();
    this.retryNow();
  }

  suspend(): void {
    this.stop();
    this.isSuspended = true;
  }

  /** Ends a suspension. Does nothing if the loop has since been stopped, as after a sign-out. */
  resume(): void {
    if (!this.isSuspended) return;
    this.isSuspended = false;
    this.start();
  }

  /** Polling stops in the background. Sending continues for as long as the system runs the app. */
  setForeground(isForeground: boolean): void {
    if (isForeground === this.isForeground) return;
    this.isForeground = isForeground;
    this.retryNow();
  }

  /** The device's connectivity is only a hint: requests continue either way, and their outcome decides. */
  setConnected(isConnected: boolean): void {
    if (!isConnected) this.setOnline(false);
    else if (!this.options.store.getState().isOnline) this.retryNow();
  }

  retryNow(): void {
    this.pollController.abort();
    this.pollTimer.wake();
    this.flushTimer.wake();
  }

  private setOnline(isOnline: boolean): void {
    if (isOnline === this.options.store.getState().isOnline) return;
    this.options.store.setState({ isOnline });
    if (!isOnline) return;
    this.pollTimer.wake();
    this.flushTimer.wake();
  }

  private async runPollLoop(run: AbortSignal): Promise<void> {
    while (!run.aborted) {
      await (this.isForeground ? this.pollOnce() : this.pollTimer.waitForWake());
    }
  }

  private async pollOnce(): Promise<void> {
    const { api, store, householdId } = this.options;
    const { snapshot, isOnline, receiveChanges } = store.getState();
    this.pollController = new AbortController();
    const { signal } = this.pollController;
    try {
      const changes = await fetchChanges(api, {
        householdId,
        snapshot,
        shouldWait: isOnline,
        signal,
      });
      if (signal.aborted) return;
      receiveChanges(changes);
      this.pollTimer.reset();
      this.setOnline(true);
    } catch (error) {
      if (signal.aborted || this.stopIfAccessEnded(error)) return;
      this.setOnline(false);
      await this.pollTimer.waitAfterFailure();
    }
  }

  private async runFlushLoop(run: AbortSignal): Promise<void> {
    while (!run.aborted) {
      const entry = findWaitingEntry(this.options.store.getState().queue);
      await (entry && this.canAttempt(entry) ? this.send(entry, run) : this.flushTimer.waitForWake());
    }
  }

  /** While offline, a new mutation stays unsent so that it can still be folded or withdrawn. */
  private canAttempt(entry: QueuedMutation): boolean {
    return entry.wasSent || this.options.store.getState().isOnline;
  }

  private async send(entry: QueuedMutation, run: AbortSignal): Promise<void> {
    const { api, store, householdId, onConflict } = this.options;
    const { markSent, acknowledge, refuse } = store.getState();
    markSent(entry.mutationId);
    try {
      const { revision, results } = await sendMutation(api, householdId, entry);
      if (run.aborted) return;
      acknowledge(entry.mutationId, revision);
      this.flushTimer.reset();
      this.setOnline(true);
      const changedBy = results.find((result) => result.changedBy)?.changedBy;
      if (changedBy) onConflict({ label: entry.label, changedBy });
    } catch (error) {
      if (run.aborted || this.stopIfAccessEnded(error)) return;
      if (error instanceof ApiError && !isTransientError(error)) return refuse(entry, error.code);
      if (getErrorCode(error) === UNREACHABLE_CODE) this.setOnline(false);
      await this.flushTimer.waitAfterFailure();
    }
  }

  /** Stops with the queue intact if the session or the membership has ended. */
  private stopIfAccessEnded(error: unknown): boolean {
    if (!(error instanceof ApiError) || isTransientError(error)) return false;
    if (error.status !== 401 && error.code !== HOUSEHOLD_LOST_CODE) return false;
    this.stop();
    if (error.code === HOUSEHOLD_LOST_CODE) this.options.onHouseholdLost();
    return true;
  }
}

function findWaitingEntry(queue: QueuedMutation[]): QueuedMutation | undefined {
  return queue.find((entry) => entry.revision === null);
}
