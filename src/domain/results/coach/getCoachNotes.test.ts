import {
  buildEvent,
  buildRun,
  buildSection,
  buildSpeaker,
  buildTalk,
} from '../../../../test/support/builders';
import { getRunResult } from '../getRunResult';
import { getBasicCoachNotes, getFullCoachNotes } from './getCoachNotes';

function buildPitch({ demoSec = 400, ...fields } = {}) {
  return buildTalk({
    targetSec: 600,
    sections: [
      buildSection({ id: 'intro', plannedSec: 100, speakerId: 'host' }),
      buildSection({ id: 'demo', plannedSec: demoSec, speakerId: 'guest' }),
      buildSection({ id: 'ending', plannedSec: 100, speakerId: 'host' }),
    ],
    ...fields,
  });
}

function buildResult(actualSecs, fields = {}) {
  return getRunResult(buildRun({ talk: buildPitch(), actualSecs, ...fields }));
}

/** Takes the section times of each run, newest first, and returns the notes on the newest. */
function getNotesForRuns(actualSecsByRun, fields = {}) {
  const [result, ...earlierResults] = actualSecsByRun.map((secs) => buildResult(secs, fields));
  return getFullCoachNotes(result, earlierResults);
}

/** As `getNotesForRuns`, with the other sections as planned. */
function getNotesForDemoTimes(demoSecs, fields = {}) {
  return getNotesForRuns(
    demoSecs.map((demoSec) => [100, demoSec, 100]),
    fields,
  );
}

function getKinds(notes) {
  return notes.map((note) => note.kind);
}

describe('the total', () => {
  test.each([
    [610, 'overTarget'],
    [601, 'slightlyOverTarget'],
    [600, 'onTarget'],
    [480, 'onTarget'],
    [479, 'underTarget'],
  ])('of %i s against 600 s is %s', (durationSec, kind) => {
    const [note] = getBasicCoachNotes(buildResult([100, durationSec - 200, 100]));

    expect(note).toEqual({ kind, durationSec, targetSec: 600 });
  });

  test('is not judged in a run that ended before its last section', () => {
    const events = [
      buildEvent('next', 100_000, { sectionId: 'intro' }),
      buildEvent('end', 550_000),
    ];

    expect(getBasicCoachNotes(buildResult([], { events }))).toEqual([
      { kind: 'endedEarly', reachedCount: 2, sectionCount: 3 },
    ]);
  });

  test('is over the target even if no section was marked', () => {
    const result = buildResult([], { events: [buildEvent('end', 700_000)] });

    expect(getKinds(getBasicCoachNotes(result))).toEqual(['overTarget']);
  });

  test('is not on target when a section was skipped', () => {
    const events = [
      buildEvent('skip', 2000, { sectionId: 'intro' }),
      buildEvent('next', 402_000, { sectionId: 'demo' }),
      buildEvent('next', 502_000, { sectionId: 'ending' }),
    ];

    expect(getBasicCoachNotes(buildResult([], { events }))).toEqual([]);
  });
});

describe('the section furthest off plan', () => {
  test('is the one with the largest difference in either direction', () => {
    const [, note] = getBasicCoachNotes(buildResult([130, 400, 50]));

    expect(note).toMatchObject({ kind: 'sectionUnder', sectionId: 'ending', actualSec: 50 });
  });

  test('is absent when every section is under 10 s off plan', () => {
    expect(getKinds(getBasicCoachNotes(buildResult([109, 391, 100])))).toEqual(['onTarget']);
  });

  test('is not a section that met its recovery cut', () => {
    const run = buildRun({ talk: buildPitch(), actualSecs: [190, 300, 100] });
    const cuts = [{ sectionId: 'demo', fromSec: 400, toSec: 310 }];
    const events = [...run.events, buildEvent('applyCuts', 180_000, { cuts })];

    const [, note] = getBasicCoachNotes(getRunResult({ ...run, events }));

    expect(note).toMatchObject({ kind: 'sectionOver', sectionId: 'intro' });
  });
});

describe('a run of one section', () => {
  const talk = buildTalk({ sections: [buildSection({ plannedSec: 300 })] });

  test('gets only a note on its total', () => {
    expect(getKinds(getNotesForRuns([[400], [400], [400]], { talk }))).toEqual(['overTarget']);
  });

  test('gets no note if it ended before half its target', () => {
    expect(getNotesForRuns([[20]], { talk })).toEqual([]);
  });

  test('gets only a note on the section in a partial rehearsal', () => {
    expect(getKinds(getNotesForRuns([[400]], { talk, isPartial: true }))).toEqual(['sectionOver']);
  });
});

test('an abandoned run gets no note', () => {
  expect(getNotesForRuns([[200]], { abandonedAtMs: 900_000 })).toEqual([]);
});

describe('section patterns', () => {
  test('report how often a section ran long, and the median of those times', () => {
    const [, note] = getNotesForDemoTimes([450, 400, 460, 500]);

    expect(note).toMatchObject({ kind: 'runsLong', matchCount: 3, runCount: 4, medianSec: 460 });
  });

  test.each([
    ['two long runs', [460, 460], ['overTarget', 'sectionOver']],
    ['three long runs', [460, 460, 460], ['overTarget', 'runsLong']],
    ['three long runs in five', [460, 400, 460, 400, 460], ['overTarget', 'sectionOver']],
    ['long runs before the last five', [400, 400, 400, 400, 400, 600, 600, 600], ['onTarget']],
    ['three short runs', [350, 340, 360], ['onTarget', 'runsShort']],
    ['a range of 40% of the plan', [400, 320, 480], ['onTarget', 'varies']],
    ['a narrower range', [400, 321, 480], ['onTarget']],
  ])('after %s, %j, lead to the notes %j', (_description, demoSecs, expectedKinds) => {
    expect(getKinds(getNotesForDemoTimes(demoSecs))).toEqual(expectedKinds);
  });

  test('ignore runs in which the section had another planned time', () => {
    const earlierResult = buildResult([100, 500, 100], { talk: buildPitch({ demoSec: 500 }) });

    const notes = getFullCoachNotes(buildResult([100, 400, 100]), Array(4).fill(earlierResult));

    expect(getKinds(notes)).toEqual(['onTarget']);
  });

  test('ignore automatic marks', () => {
    const fields = {
      talk: buildPitch({ autoAdvance: true }),
      events: [buildEvent('end', 700_000)],
    };

    expect(getKinds(getNotesForRuns([[], [], []], fields))).toEqual(['overTarget']);
  });

  test('include partial rehearsals', () => {
    const talk = buildTalk({ sections: [buildSection({ id: 'demo', plannedSec: 400 })] });
    const partialResult = buildResult([460], { talk, isPartial: true });

    const notes = getFullCoachNotes(buildResult([100, 460, 100]), [partialResult, partialResult]);

    expect(getKinds(notes)).toContain('runsLong');
  });

  test('are limited to the largest deviations that fit into three notes', () => {
    const notes = getNotesForRuns(Array(3).fill([120, 460, 180]));

    expect(notes).toMatchObject([
      { kind: 'overTarget' },
      { sectionId: 'ending' },
      { sectionId: 'demo' },
    ]);
  });
});

describe('a short last section', () => {
  test('is a rushed ending if it repeatedly started late', () => {
    const notes = getNotesForRuns(Array(3).fill([120, 420, 60]));

    expect(getKinds(notes)).toEqual(['onTarget', 'rushedEnding', 'runsLong']);
  });

  test('only runs short if it started on time', () => {
    expect(getKinds(getNotesForRuns(Array(3).fill([100, 400, 60])))).toEqual([
      'onTarget',
      'runsShort',
    ]);
  });
});

describe('finishing far too early', () => {
  test('replaces the note on the total after three runs', () => {
    const [note] = getNotesForDemoTimes([200, 250, 220]);

    expect(note).toMatchObject({ kind: 'finishesEarly', matchCount: 3, medianSec: 420 });
  });

  test('is not reported once a run is on target', () => {
    const [note] = getNotesForDemoTimes([400, 200, 200, 200]);

    expect(note.kind).toBe('onTarget');
  });
});

describe('the trend', () => {
  test.each([
    [[405, 420, 435], { kind: 'converging', runCount: 3, fromSec: 635, toSec: 605 }],
    [[405, 420, 435, 410], { kind: 'converging', runCount: 3, fromSec: 635, toSec: 605 }],
    [[435, 420, 410, 405], { kind: 'diverging', runCount: 4, fromSec: 605, toSec: 635 }],
  ])('of the rehearsals %j is %j', (demoSecs, expectedNote) => {
    expect(getNotesForDemoTimes(demoSecs, { mode: 'practice' })).toContainEqual(expectedNote);
  });

  test.each([
    ['two rehearsals', [400, 435], 'practice'],
    ['rehearsals that change direction', [400, 435, 420], 'practice'],
    ['a change of under 15 s', [400, 407, 414], 'practice'],
    ['falling durations that are still on target', [370, 385, 400], 'practice'],
    ['live runs', [400, 420, 435], 'live'],
  ])('is absent for %s', (_description, demoSecs, mode) => {
    expect(getNotesForDemoTimes(demoSecs, { mode }).filter((note) => 'fromSec' in note)).toEqual(
      [],
    );
  });
});

test('names the speaker who took more than the planned share', () => {
  const speakers = ['host', 'guest'].map((id) => buildSpeaker({ id, name: id }));

  const notes = getNotesForRuns([[200, 300, 100]], { talk: buildPitch({ speakers }) });

  expect(notes[2]).toEqual({
    kind: 'speakerShare',
    speaker: 'host',
    actualPct: 50,
    plannedPct: 33,
  });
});
