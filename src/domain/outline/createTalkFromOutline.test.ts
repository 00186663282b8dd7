import { createTalkFromOutline } from './createTalkFromOutline';
import { parseOutline } from './parseOutline';

function createTalk(text, targetSec = null) {
  const { headings } = parseOutline(text);
  return createTalkFromOutline({ title: 'Planets', targetSec, headings }, () => 'id');
}

const getPlannedSecs = (talk) => talk.sections.map((section) => section.plannedSec);

test('gives a section its slides, its cue and the default minimum and priority', () => {
  expect(createTalk('# Mars (2 min, slides 4-6)\nShow the rover.').sections).toEqual([
    {
      id: 'id',
      name: 'Mars',
      plannedSec: 120,
      minSec: 60,
      priority: 3,
      fixed: false,
      speakerId: null,
      slideFrom: 4,
      slideTo: 6,
      cue: 'Show the rover.',
    },
  ]);
});

test('leaves out headings that are not included', () => {
  expect(getPlannedSecs(createTalk('# A (1m)\n## Detail (30s)\n# B (2m)'))).toEqual([60, 120]);
});

test('shares the remaining target exactly among untimed sections', () => {
  expect(getPlannedSecs(createTalk('# A (1m)\n# B\n# C\n# D', 160))).toEqual([60, 34, 33, 33]);
});

test.each([null, 100, 129])('gives untimed sections 60 s when the target is %s', (targetSec) => {
  expect(getPlannedSecs(createTalk('# A (2m)\n# B\n# C', targetSec))).toEqual([120, 60, 60]);
});

test('raises a time below 5 s', () => {
  expect(getPlannedSecs(createTalk('# A (2s)'))).toEqual([5]);
});

test('keeps a target that differs from the total', () => {
  expect(createTalk('# A (1m)\n# B (2m)', 600).targetSec).toBe(600);
});

test('uses the total when there is no target', () => {
  expect(createTalk('# A (2m)\n# B').targetSec).toBe(180);
});

test('limits a derived target to 24 hours', () => {
  expect(createTalk('# A (20 hours)\n# B (20 hours)').targetSec).toBe(86_400);
});
