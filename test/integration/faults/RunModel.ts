const UNDO_TIMEOUT_MS = 10_000;

/**
 * An immutable reference model of one run, written as a stopwatch so that it shares no logic with
 * the event log. `nowMs` is true time, which no clock change or reboot affects.
 */
export class RunModel {
  constructor(fields) {
    Object.assign(this, fields);
  }

  static start(nowMs, { targetSec, sections }) {
    return new RunModel({
      state: 'running',
      targetSec,
      sectionCount: sections.length,
      sectionEndsMs: [],
      changedAtMs: nowMs,
      elapsedAtChangeMs: 0,
      modelAfterUndo: null,
    });
  }

  get isUnfinished() {
    return this.state === 'running' || this.state === 'paused';
  }

  getElapsedMs(nowMs) {
    return this.elapsedAtChangeMs + (this.state === 'running' ? nowMs - this.changedAtMs : 0);
  }

  abandon() {
    return this.isUnfinished ? new RunModel({ ...this, state: 'abandoned' }) : this;
  }

  applyCommand({ action, deltaSec }, nowMs) {
    if (action === 'undo') {
      return nowMs - this.changedAtMs < UNDO_TIMEOUT_MS ? (this.modelAfterUndo ?? this) : this;
    }
    if (!this.isUnfinished) return this;

    const elapsedAtChangeMs = this.getElapsedMs(nowMs);
    const sectionEndsMs = [...this.sectionEndsMs, elapsedAtChangeMs];
    const isLastSection = sectionEndsMs.length === this.sectionCount;
    const changes = {
      next: { sectionEndsMs, state: isLastSection ? 'ended' : 'running' },
      end: { sectionEndsMs, state: 'ended' },
      adjustTarget: { targetSec: this.targetSec + deltaSec },
      pause: this.state === 'running' && { state: 'paused', modelAfterUndo: null },
      resume: this.state === 'paused' && { state: 'running', modelAfterUndo: null },
    }[action];
    if (!changes) return this;
    return new RunModel({
      ...this,
      changedAtMs: nowMs,
      elapsedAtChangeMs,
      modelAfterUndo: this,
      ...changes,
    });
  }
}
