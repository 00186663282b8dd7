import { action, makeObservable, observable } from 'mobx';
import type { ReportProgress } from '../domain/backup/ReportProgress';
import { yieldToEventLoop } from './yieldToEventLoop';

const TIME_SLICE_MS = 30;

/** Runs one long task at a time, in time slices, and holds its progress. */
export class TaskRunner<Task extends string> {
  currentTask: Task | null = null;
  progressRatio = 0;

  constructor() {
    makeObservable<this, 'setProgress'>(this, {
      currentTask: observable,
      progressRatio: observable,
      setProgress: action,
    });
  }

  async runTask<Result>(
    task: Task,
    executeTask: (reportProgress: ReportProgress) => Promise<Result>,
  ): Promise<Result> {
    if (this.currentTask) throw new Error(`Cannot start ${task} during ${this.currentTask}`);
    this.setProgress(task, 0);
    let sliceStartMs = performance.now();
    try {
      return await executeTask(async (ratio) => {
        if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
        this.setProgress(task, ratio);
        await yieldToEventLoop();
        sliceStartMs = performance.now();
      });
    } finally {
      this.setProgress(null, 0);
    }
  }

  private setProgress(task: Task | null, ratio: number): void {
    this.currentTask = task;
    this.progressRatio = ratio;
  }
}
