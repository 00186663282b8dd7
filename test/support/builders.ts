import { createEndedRun } from '../../dev/fakes/createEndedRun';
import { createRunPlan } from '../../src/domain/run/createRunPlan';
import { createSection } from '../../src/domain/talk/createSection';
import { createTalkContent } from '../../src/domain/talk/createTalkContent';
import { sumPlannedSec } from '../../src/domain/talk/sumPlannedSec';

/** `name` defaults to `id`. */
export function buildSection({ id = 'section', ...fields } = {}) {
  return createSection({ id, name: id, plannedSec: 60, ...fields });
}

export function buildSpeaker(fields = {}) {
  return { id: 'host', name: 'Host', colour: '#3B4FD8', ...fields };
}

/** `targetSec` defaults to the sum of the sections. */
export function buildTalk({
  id = 'talk',
  sections = [buildSection({ id: `${id}-section`, name: 'Main', plannedSec: 300 })],
  ...fields
} = {}) {
  return {
    id,
    isArchived: false,
    createdAt: '2027-01-01T09:00:00.000Z',
    updatedAt: '2027-01-01T09:00:00.000Z',
    ...createTalkContent({ title: 'Test talk', targetSec: sumPlannedSec(sections), sections }),
    ...fields,
  };
}

/** Takes the fields of a talk. */
export function buildRunPlan({ hasFinishTime = false, ...talkFields } = {}) {
  return { ...createRunPlan(buildTalk(talkFields)), hasFinishTime };
}

/** `elapsedMs` defaults to `atMs`, as in a run without pauses. */
export function buildEvent(action, atMs, fields = {}) {
  return { id: `${action}-${atMs}`, action, atMs, elapsedMs: atMs, ...fields };
}

/** Builds an ended run of `talk` whose sections took `actualSecs` (default: as planned). */
export function buildRun({
  id = 'run',
  talk = buildTalk(),
  actualSecs = talk.sections.map((section) => section.plannedSec),
  ...fields
} = {}) {
  return createEndedRun(talk, actualSecs, { id, startedAt: '2027-01-02T09:00:00.000Z', ...fields });
}
