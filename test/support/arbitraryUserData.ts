import fc from 'fast-check';
import { createRunPlan } from '../../src/domain/run/createRunPlan';
import { selectSections } from '../../src/domain/run/selectSections';

const CHARACTERS = [...'aZ 0"\'\\/{}[],:%$\n\tü質\u2028🎤'];

/** drizzle cannot store the objects without a prototype that `fc.record` also generates. */
function generateRecord(fields) {
  return fc.record(fields, { noNullPrototype: true });
}

function generateText(maxLength) {
  return fc
    .string({ unit: fc.constantFrom(...CHARACTERS), minLength: 1, maxLength, size: 'max' })
    .filter((text) => text.length <= maxLength);
}

/** Ids repeat across talks and runs, as those of built-in formats and Quick starts do. */
function generateList(idPrefix, item, constraints) {
  return fc
    .array(item, { size: 'max', ...constraints })
    .map((items) => items.map((fields, index) => ({ ...fields, id: `${idPrefix}-${index}` })));
}

function generateOptionalId(items) {
  return fc.constantFrom(null, ...items.map(({ id }) => id));
}

const timestamp = fc.integer({ min: 0, max: 4e12 }).map((wallMs) => new Date(wallMs).toISOString());
const durationSec = fc.integer({ min: 5, max: 86_400 });
const timeMs = fc.nat(100_000_000);
const colour = fc.stringMatching(/^#[0-9A-F]{6}$/);
const hapticPattern = fc.constantFrom('none', 'short', 'double', 'long');

const warningZone = fc.oneof(
  generateRecord({ remainingPct: fc.nat(99), colour, hapticPattern }),
  generateRecord({ remainingSec: fc.nat(86_400), colour, hapticPattern }),
);
const zones = fc
  .tuple(
    generateRecord({ remainingPct: fc.constant(100), colour, hapticPattern }),
    fc.array(warningZone, { maxLength: 3 }),
  )
  .map(([baseZone, warningZones]) => [baseZone, ...warningZones]);

function generateSection(speakers) {
  return durationSec.chain((plannedSec) =>
    generateRecord({
      name: generateText(60),
      plannedSec: fc.constant(plannedSec),
      minSec: fc.nat(plannedSec),
      fixed: fc.boolean(),
      priority: fc.integer({ min: 1, max: 5 }),
      speakerId: generateOptionalId(speakers),
      slideFrom: fc.option(fc.integer({ min: 1, max: 50 })),
      slideTo: fc.option(fc.integer({ min: 50, max: 9999 })),
      cue: fc.option(generateText(280)),
    }),
  );
}

export const arbitraryTalk = generateList(
  'speaker',
  generateRecord({ name: generateText(40), colour }),
  { maxLength: 12 },
)
  .chain((speakers) =>
    generateRecord({
      title: generateText(80),
      targetSec: durationSec,
      autoAdvance: fc.boolean(),
      zones,
      speakers: fc.constant(speakers),
      sections: generateList('section', generateSection(speakers), { minLength: 1, maxLength: 30 }),
      isEndingProtected: fc.boolean(),
      isArchived: fc.boolean(),
      createdAt: timestamp,
      updatedAt: timestamp,
    }),
  )
  .map(({ isEndingProtected, ...fields }) => ({
    ...fields,
    protectedEndingSectionId: isEndingProtected ? fields.sections.at(-1).id : null,
  }));

/** The events are in no order and may conflict, as after a merge with a watch. */
function generateEvents(sectionId, cuts) {
  const action = fc.oneof(
    generateRecord({ action: fc.constantFrom('pause', 'resume', 'end') }),
    generateRecord({ action: fc.constantFrom('next', 'skip'), sectionId }),
    generateRecord({ action: fc.constant('adjustTarget'), deltaSec: fc.constantFrom(-60, 60) }),
    generateRecord({ action: fc.constant('applyCuts'), cuts }),
    generateRecord({
      action: fc.constant('undo'),
      eventIds: fc.nat(20).map((index) => [`event-${index}`]),
    }),
  );
  const event = fc
    .tuple(action, timeMs, timeMs)
    .map(([fields, atMs, elapsedMs]) => ({ ...fields, atMs, elapsedMs }));
  return generateList('event', event, { maxLength: 15 });
}

/** The plan is that of another talk than `talkId`, as if the talk had been edited since. */
function generateRun(talks) {
  return fc.tuple(arbitraryTalk, fc.nat(5)).chain(([plannedTalk, firstSectionIndex]) => {
    const selectedIds = plannedTalk.sections.slice(firstSectionIndex).map(({ id }) => id);
    const selection = selectSections(plannedTalk, selectedIds);
    const plan = createRunPlan(selection.talk);
    const sectionId = fc.constantFrom(...plan.sections.map(({ id }) => id));
    const cuts = fc.array(generateRecord({ sectionId, fromSec: durationSec, toSec: durationSec }));
    const testResult = fc.option(fc.boolean());
    return generateRecord({
      talkId: generateOptionalId(talks),
      mode: fc.constantFrom('live', 'practice'),
      source: fc.constantFrom('phone', 'watch'),
      isPartial: fc.constant(selection.isPartial),
      startedAt: timestamp,
      plan: fc.boolean().map((hasFinishTime) => ({ ...plan, hasFinishTime })),
      events: generateEvents(sectionId, cuts),
      recoveryPlans: fc.array(
        generateRecord({
          createdAtMs: timeMs,
          cuts,
          accepted: fc.boolean(),
          remainingOverrunSec: fc.integer(),
        }),
        { maxLength: 2 },
      ),
      preflight: fc.option(
        generateRecord({ visual: testResult, haptic: testResult, audio: testResult }),
      ),
      abandonedAtMs: timeMs,
    });
  });
}

/** Generates `{ talks, runs }` up to every limit. Each run has ended or is abandoned. */
export const arbitraryUserData = generateList('talk', arbitraryTalk, { maxLength: 4 }).chain(
  (talks) =>
    generateRecord({
      talks: fc.constant(talks),
      runs: generateList('run', generateRun(talks), { maxLength: 5 }),
    }),
);
