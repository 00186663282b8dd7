import { getElement } from '../../src/domain/getElement';
import { createRunPlan } from '../../src/domain/run/createRunPlan';
import type { Run } from '../../src/domain/run/Run';
import type { RunEvent } from '../../src/domain/run/RunEvent';
import type { Talk } from '../../src/domain/talk/Talk';

/** Creates a live run of `talk` in which the sections took `actualSecs`. */
export function createEndedRun(
  talk: Talk,
  actualSecs: number[],
  fields: Pick<Run, 'id' | 'startedAt'> & Partial<Run>,
): Run {
  let atMs = 0;
  const events = actualSecs.map((actualSec, index): RunEvent => {
    atMs += actualSec * 1000;
    const sectionId = getElement(talk.sections, index).id;
    return { id: `${fields.id}-event-${index}`, action: 'next', atMs, elapsedMs: atMs, sectionId };
  });
  return {
    talkId: talk.id,
    mode: 'live',
    source: 'phone',
    isPartial: false,
    plan: createRunPlan(talk),
    events,
    recoveryPlans: [],
    preflight: null,
    abandonedAtMs: null,
    ...fields,
  };
}
