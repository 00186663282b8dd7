import { createAtom } from 'mobx';
import type { RunRepository } from '../database/RunRepository';
import type { ResultTotals } from '../domain/results/RunSummary';
import type { StoredRun } from '../domain/run/RunAnchor';
import type { Services } from '../services/Services';
import { AsyncQuery } from './AsyncQuery';
import type { WriteQueue } from './WriteQueue';

/** By run id. `null` marks a pending deletion. */
type UnwrittenRuns = Map<string, StoredRun | null>;

/** Reads and writes single runs. A read returns a change whose write is still pending. */
export class SavedRunStore {
  /** Each talk's newest result, by talk id. */
  readonly latestResults: AsyncQuery<Map<string, ResultTotals>>;

  private readonly resultsAtom = createAtom('results');
  private readonly unwrittenRuns: UnwrittenRuns = new Map();

  constructor(
    private readonly repository: RunRepository,
    private readonly writeQueue: WriteQueue,
    private readonly logError: Services['logError'],
  ) {
    this.latestResults = this.createResultsQuery(() => repository.loadLatestResults());
  }

  /** Returns a query that reloads whenever stored results change. */
  createResultsQuery<Value>(loadValue: () => Promise<Value>): AsyncQuery<Value> {
    return new AsyncQuery(() => {
      this.resultsAtom.reportObserved();
      return loadValue();
    }, this.logError);
  }

  async loadRun(runId: string): Promise<StoredRun | null> {
    const writtenRun = this.unwrittenRuns.has(runId) ? null : await this.repository.loadRun(runId);
    // The run may have been changed or discarded during the query.
    const unwrittenRun = this.unwrittenRuns.get(runId);
    return unwrittenRun === undefined ? writtenRun : unwrittenRun;
  }

  /** False for a run that exists, and for one that was never stored. */
  async isRunDeleted(runId: string): Promise<boolean> {
    const wasDeleted =
      this.unwrittenRuns.get(runId) === null || (await this.repository.hasTombstone(runId));
    // A restore can bring a deleted run back.
    return wasDeleted && (await this.loadRun(runId)) === null;
  }

  loadUnfinishedRuns(): Promise<StoredRun[]> {
    return this.repository.loadUnfinishedRuns();
  }

  /** Saves a run that was and still is unfinished, and so is in no result. */
  saveProgress(storedRun: StoredRun): void {
    // A pending write that this one replaces may have changed a result.
    this.enqueueRunWrite(storedRun.run.id, storedRun, this.unwrittenRuns.has(storedRun.run.id));
  }

  saveRun(storedRun: StoredRun): void {
    this.enqueueRunWrite(storedRun.run.id, storedRun, true);
  }

  deleteRun(runId: string): void {
    this.enqueueRunWrite(runId, null, true);
  }

  getUnwrittenRuns(): UnwrittenRuns {
    return new Map(this.unwrittenRuns);
  }

  /** Follows `WriteQueue.replaceWrites`, which drops the writes of these runs. */
  clearUnwrittenRuns(): void {
    this.unwrittenRuns.clear();
  }

  invalidateResults(): void {
    this.resultsAtom.reportChanged();
  }

  private enqueueRunWrite(
    runId: string,
    storedRun: StoredRun | null,
    shouldInvalidate: boolean,
  ): void {
    this.unwrittenRuns.set(runId, storedRun);
    // A run that is stored before its talk loses its `talkId`.
    this.writeQueue.enqueueLastWrite(`run:${runId}`, async () => {
      await (storedRun ? this.repository.saveRun(storedRun) : this.repository.deleteRun(runId));
      if (this.unwrittenRuns.get(runId) === storedRun) this.unwrittenRuns.delete(runId);
      if (shouldInvalidate) this.invalidateResults();
    });
  }
}
