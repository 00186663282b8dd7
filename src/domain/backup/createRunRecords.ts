import { getRunProgress, type SectionMark } from '../run/getRunProgress';
import { removeCues } from '../run/removeCues';
import type { Run } from '../run/Run';
import type { StoredRun } from '../run/RunAnchor';
import type { RunEvent } from '../run/RunEvent';
import { abandonUnfinishedRun } from './abandonUnfinishedRun';

type RunRecords = {
  run: Run & { state: 'ended' | 'abandoned'; endedAt: string | null };
  marks: (SectionMark & { runId: string })[];
};

/** A faulty watch can send such an event. It has no effect, but a restore would refuse it. */
function hasUnknownSection(event: RunEvent, { plan }: Run): boolean {
  return 'sectionId' in event && !plan.sections.some(({ id }) => id === event.sectionId);
}

/** Returns a run's records in a backup. `state`, `endedAt` and `marks` are for other programs. */
export function createRunRecords(storedRun: StoredRun, talkIds: ReadonlySet<string>): RunRecords {
  const run = abandonUnfinishedRun(storedRun.run, storedRun.anchor?.atMs ?? 0);
  const progress = getRunProgress(run.plan, run.events, run.abandonedAtMs ?? 0);
  const endEvent = progress.state === 'ended' ? progress.lastAppliedEvent : null;
  return {
    run: {
      ...run,
      talkId: run.talkId !== null && talkIds.has(run.talkId) ? run.talkId : null,
      plan: removeCues(run.plan),
      events: run.events.filter((event) => !hasUnknownSection(event, run)),
      state: endEvent ? 'ended' : 'abandoned',
      endedAt: endEvent && new Date(Date.parse(run.startedAt) + endEvent.atMs).toISOString(),
    },
    marks: progress.marks.map((mark) => ({ runId: run.id, ...mark })),
  };
}
