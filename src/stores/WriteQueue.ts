import { makeObservable, observable, runInAction } from 'mobx';
import type { Services } from '../services/Services';

const RETRY_DELAY_MS = 3000;

type Write = () => Promise<void>;

/**
 * Executes database writes in order and retries those that fail. Each write stores or deletes a
 * whole record, so a newer write replaces a pending one with the same key. A write may refer to
 * the record of an earlier one, so each write after a failed one is repeated with it.
 */
export class WriteQueue {
  hasFailedWrites = false;

  private readonly pendingWrites = new Map<string, Write>();
  private lastFlush: Promise<boolean> = Promise.resolve(true);
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly logError: Services['logError']) {
    makeObservable(this, { hasFailedWrites: observable });
  }

  enqueueWrite(key: string, write: Write): void {
    this.pendingWrites.set(key, write);
    void this.flushWrites();
  }

  /** As `enqueueWrite`, but `write` does not take the position of the write that it replaces. */
  enqueueLastWrite(key: string, write: Write): void {
    this.pendingWrites.delete(key);
    this.enqueueWrite(key, write);
  }

  /** Attempts every pending write now. Resolves to true if all of them succeeded. */
  flushWrites(): Promise<boolean> {
    this.lastFlush = this.lastFlush.then(() => this.executePendingWrites());
    return this.lastFlush;
  }

  /** Executes `write` in place of the pending writes whose key matches. If it rejects, they stay. */
  replaceWrites(keyPattern: RegExp, write: Write): Promise<void> {
    const replacement = this.lastFlush.then(write).then(() => {
      for (const key of this.pendingWrites.keys()) {
        if (keyPattern.test(key)) this.pendingWrites.delete(key);
      }
    });
    const resumeWrites = (): Promise<boolean> => this.executePendingWrites();
    this.lastFlush = replacement.then(resumeWrites, resumeWrites);
    return replacement;
  }

  dispose(): void {
    this.pendingWrites.clear();
    clearTimeout(this.retryTimeout);
  }

  private async executePendingWrites(): Promise<boolean> {
    clearTimeout(this.retryTimeout);
    let hasFailed = false;
    for (const [key, write] of this.pendingWrites) {
      try {
        await write();
        if (!hasFailed && this.pendingWrites.get(key) === write) this.pendingWrites.delete(key);
      } catch (error) {
        hasFailed = true;
        this.logError(`Write ${key}`, error);
      }
    }
    runInAction(() => {
      this.hasFailedWrites = hasFailed;
    });
    if (hasFailed) this.retryTimeout = setTimeout(() => void this.flushWrites(), RETRY_DELAY_MS);
    return !hasFailed;
  }
}
