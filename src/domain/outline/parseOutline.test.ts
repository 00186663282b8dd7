import { array, assert, constantFrom, oneof, property, string } from 'fast-check';
import { parseOutline } from './parseOutline';

const parseLines = (...lines) => parseOutline(lines.join('\n'));
const parseHeadings = (headings) => parseLines(...headings.map((heading) => `## ${heading}`));
const getSections = (outline) => outline.headings.filter((heading) => heading.isIncluded);
const getNames = (outline) => getSections(outline).map((section) => section.name);
const getDurations = (outline) => getSections(outline).map((section) => section.durationSec);

describe('headings', () => {
  test.each([
    ['hashes', '# Moon\n# Mars'],
    ['closing hashes', '# Moon #\n# Mars #'],
    ['hashes without a space', '#Moon\n#Mars'],
    ['an ideographic space', '#\u3000Moon\n#\u3000Mars'],
    ['underlines', 'Moon\n====\n\nMars\n===='],
    ['inline markup', '# **Moon**\n# [<b>`Mars`</b>](https://example.org)'],
    ['CRLF', '# Moon\r\n# Mars\r\n'],
    ['CR', '# Moon\r# Mars\r'],
    ['a byte order mark', '\uFEFF# Moon\n# Mars'],
    ['a common indent', '    # Moon\n    # Mars'],
  ])('reads headings written with %s', (_, text) => {
    expect(getNames(parseOutline(text))).toEqual(['Moon', 'Mars']);
  });

  test.each([
    ['a code fence', '# Moon\n```\n# comment\n```\n# Mars'],
    ['an HTML comment', '# Moon\n<!--\n# Venus\n-->\n# Mars'],
    ['front matter with a comment', '---\n# comment\ntheme: dark\n---\n# Moon\n# Mars'],
    ['front matter between slides', '# Moon\n\n---\nlayout: cover\n---\n# Mars'],
    ['hashtags', '# Moon\n#space #travel\n# Mars'],
    ['an empty heading', '# Moon\n#\n# Mars'],
    ['a paragraph above a rule', '# Moon\nIt is close.\nIt is dry.\n---\n# Mars'],
  ])('finds no heading in %s', (_, text) => {
    expect(parseOutline(text).headings).toMatchObject([{ name: 'Moon' }, { name: 'Mars' }]);
  });

  test('keeps angle brackets that are not formatting', () => {
    expect(getNames(parseOutline('# Vec<T> &amp; friends'))).toEqual(['Vec<T> & friends']);
  });

  test.each([100, 5000])('shortens a name of %d characters and keeps its time', (length) => {
    expect(parseOutline(`# ${'x'.repeat(length)} (2m)`).headings).toMatchObject([
      { name: `${'x'.repeat(59)}…`, durationSec: 120 },
    ]);
  });
});

describe('section level', () => {
  test('prefers three timed headings to two shallower ones', () => {
    const outline = parseLines('# A (3m)', '## B (1m)', '## C (2m)', '# D (1m)', '## E (1m)');

    expect(getNames(outline)).toEqual(['B', 'C', 'E']);
  });

  test('prefers two timed headings to untimed ones', () => {
    expect(getNames(parseLines('# A', '## B (1m)', '## C (2m)', '# D'))).toEqual(['B', 'C']);
  });

  test('takes the shallowest level with two headings when none is timed', () => {
    expect(getNames(parseLines('# A', '## B', '### C', '### D', '#### E'))).toEqual(['C', 'D']);
  });

  test('lists the headings of other levels as not included', () => {
    expect(parseLines('# A', '## B (1m)', '# C').headings[1]).toMatchObject({
      name: 'B',
      durationSec: 60,
      isIncluded: false,
    });
  });
});

describe('title and target', () => {
  test('takes both from a lone top heading', () => {
    expect(parseLines('# Planets (10 min)', '## Mars')).toMatchObject({
      title: 'Planets',
      targetSec: 600,
    });
  });

  test('reads a single heading as a section', () => {
    expect(parseOutline('# Mars (2m)')).toMatchObject({
      title: null,
      headings: [{ name: 'Mars' }],
    });
  });

  test.each([
    ['**Duration:** ~5 minutes', 300],
    ['Target length: 8–10 min', 540],
    ['Runtime: 2:30–3:00', 165],
    ['Timing: ~400 words / 3 minutes', 180],
    ['Audience: students | Duration: 20 min', 1200],
    ['## Total: 10 min', 600],
    ['Gesamtdauer: 15 Minuten', 900],
    ['Duración estimada: 11 minutos', 660],
    ['Durée totale : 1h15', 4500],
    ['**発表時間：**５分', 300],
    ['Time: 18:00–19:30', 5400],
    ['Time: 18:00', null],
    ['Response time: 2 s', null],
  ])('reads the target from %s above the sections', (line, expectedSec) => {
    expect(parseLines('# Planets', line, '## Moon', '## Mars').targetSec).toBe(expectedSec);
  });

  test('reads a total below the last section as the target, not as its time', () => {
    expect(parseLines('# Moon (1m)', '# Mars', 'Total: 5 min')).toMatchObject({
      targetSec: 300,
      headings: [{ durationSec: 60 }, { durationSec: null }],
    });
  });

  test('reads the duration under an overview heading as the target, not as its time', () => {
    const outline = parseLines('# Overview', 'Duration: 4 min', '# A (1m)', '# B (1m)', '# C (2m)');

    expect([outline.targetSec, getDurations(outline)]).toEqual([240, [null, 60, 60, 120]]);
  });
});

describe('durations', () => {
  test.each([
    ['estimates', ['A (1-2 min)', 'B (2 to 3 min)', 'C (30s–1min)'], [90, 150, 45]],
    ['ranges that chain from 0', ['A (0-1 min)', 'B (1-5 min)'], [60, 240]],
    ['an estimate after a chain', ['A (0-4 min)', 'B (4-9 min)', 'C (2-3 min)'], [240, 300, 150]],
    ['minute positions', ['Minute 0-3: A', 'Minute 3-8: B'], [180, 300]],
    ['spans', ['0:00 - 0:20 A', 'B [0:20 → 1:05]'], [20, 45]],
    ['spans that pass 6:00', ['A (0:00–7:00)', 'B (7:00–9:00)'], [420, 120]],
    ['a span that ends before it starts', ['A (0:00–1:00)', 'B (2:00–1:30)'], [60, null]],
    ['clock lengths', ['A (6:00)', 'B (8:30)'], [360, 510]],
    ['start times', ['0:00 A', '0:40 B', '2:00 C'], [40, 80, null]],
    ['a start time after a span', ['0:00–0:40 A', '0:40 B'], [40, null]],
    ['start times beside a length', ['0:00 A', '1:00 — B (90 s)'], [60, 90]],
    ['times of day', ['9:00–9:45 A', '9:45–10:00 B'], [2700, 900]],
    ['times of day across noon', ['A (11:30am–12:15pm)', 'B (12:15–1:00)'], [2700, 2700]],
    ['afternoon times', ['A (1:00–1:30 pm)', 'B (1:30–3 pm)'], [1800, 5400]],
    ['French times of day', ['9h00 - 9h30 : A', '9h30-11h B'], [1800, 5400]],
    ['German times of day', ['18.00–18.30 Uhr A', '18:30–19:15 Uhr B'], [1800, 2700]],
    ['an agenda of start times', ['18:00 A', '18:20 B', '19:00 C'], [1200, 2400, null]],
    ['spans that a length marks as hours', ['0:00–0:15 A (15 min)', '0:15–1:00 B'], [900, 2700]],
    ['lengths outside the limits', ['A (0 min)', 'B (25 h)'], [null, null]],
  ])('resolves %s', (_, headings, expectedSecs) => {
    expect(getDurations(parseHeadings(headings))).toEqual(expectedSecs);
  });

  test('reads spans as hours when they then fill the target', () => {
    const outline = parseLines('# Workshop (2 hours)', '## 0:00–0:30 A', '## 0:30–2:00 B');

    expect(getDurations(outline)).toEqual([1800, 5400]);
  });

  test.each([
    '**Timing:** 2 min',
    'Text first.\n\n- Dauer: 2 Minuten',
    '*(about 2 minutes)*',
    '[Host, 2 min]',
    '**0:00–2:00**',
    '<!-- Timing: 2 min -->',
  ])('reads %j under a heading as its time', (body) => {
    expect(getDurations(parseLines('# Moon', body, '# Mars'))).toEqual([120, null]);
  });

  test.each(['The flight takes 3 hours.', 'Text first.\n\n(2 min)', '[Pause 2 seconds]'])(
    'does not read %j under a heading as its time',
    (body) => {
      expect(getDurations(parseLines('# Moon', body))).toEqual([null]);
    },
  );
});

describe('lines as headings', () => {
  test.each([
    ['plain lines', 'Moon - 1 min\nMars - 2 min\nVenus - 3 min'],
    ['lines without a separator', 'Moon 1 min\nMars 2 min\nVenus 3 min'],
    ['bullets', '• Moon (1m)\n• Mars (2m)\n• Venus (3m)'],
    ['a list with timed details', '1. Moon (1m)\n   - Dust (30s)\n2. Mars (2m)\n3. Venus (3m)'],
    ['a list with a total', '- Moon (1m)\n- Mars (2m)\n- Venus (3m)\n- Total (6m)'],
    ['a list among headings', '# Plan\n- Moon (1m)\n- Mars (2m)\n- Venus (3m)\n# Notes'],
    ['table rows', '| # | Topic | Time |\n|-|-|-|\n|1|Moon|1m|\n|2|Mars|2m|\n|3|Venus|3m|'],
    ['spreadsheet rows', 'Moon\t1:00\nMars\t2:00\nVenus\t3:00'],
    ['spans above their text', '[0:00–1:00]\nMoon\n[1:00–3:00]\nMars\n[3:00–6:00]\nVenus'],
  ])('reads %s', (_, text) => {
    expect(getSections(parseOutline(text))).toMatchObject([
      { name: 'Moon', durationSec: 60 },
      { name: 'Mars', durationSec: 120 },
      { name: 'Venus', durationSec: 180 },
    ]);
  });

  test('offers an untimed item of a timed list as not included', () => {
    const outline = parseLines('- A (1m)', '- B (1m)', '- C (1m)', '- Questions');

    expect(outline.headings[3]).toMatchObject({ name: 'Questions', isIncluded: false });
  });

  test('ignores timed lines when two headings are timed', () => {
    const outline = parseLines('# A (3m)', '- x (1m)', '- y (1m)', '- z (1m)', '# B (1m)');

    expect(getNames(outline)).toEqual(['A', 'B']);
  });

  test('reads numbered lines when there is no heading', () => {
    expect(getNames(parseLines('1. Moon', '2) Mars', '３．金星'))).toEqual([
      'Moon',
      'Mars',
      '金星',
    ]);
  });

  test('ignores numbered lines under a heading', () => {
    expect(getNames(parseLines('# Planets', '1. Mars', '2. Venus'))).toEqual(['Planets']);
  });
});

describe('slides', () => {
  test.each([
    ['# Mars (2 min, slides 4-6)', 'Mars', 4, 6],
    ['# Mars [Folien 4 bis 6]', 'Mars', 4, 6],
    ['# 火星（スライド４〜６）', '火星', 4, 6],
    ['# Mars\nSlides: 4–6', 'Mars', 4, 6],
    ['# Slide 4: Mars', 'Slide 4: Mars', 4, 4],
    ['# Slide 4 - 6 min', 'Slide 4', 4, 4],
    ['# Slide 4 – 6 lessons', 'Slide 4 – 6 lessons', 4, 4],
    ['# Slides 6-4', 'Slides 6-4', null, null],
  ])('reads the slide range of %j', (text, name, slideFrom, slideTo) => {
    expect(parseOutline(text).headings).toMatchObject([{ name, slideFrom, slideTo }]);
  });
});

describe('cues', () => {
  test.each([
    ['the first paragraph', 'Ask **who** has been.\n\nThen wait.', 'Ask who has been.'],
    ['list items', '- Dust\n- Craters', 'Dust\nCraters'],
    ['the text after a lead-in', '**Say:**\n\n> Hello', 'Say:\nHello'],
    ['the text after a time', 'Timing: 2 min\n\nDust', 'Dust'],
    ['direct subheadings', '## Dust\n### Grain size\n## Craters', 'Dust\nCraters'],
    ['the first 280 characters', 'x'.repeat(300), `${'x'.repeat(279)}…`],
  ])('takes %s', (_, body, expectedCue) => {
    expect(parseLines('# Moon', body, '# Mars').headings[0].cue).toBe(expectedCue);
  });

  test('takes the full text of a shortened name when there is no other text', () => {
    expect(parseOutline(`# ${'x'.repeat(100)}`).headings[0].cue).toBe('x'.repeat(100));
  });
});

describe('refusal', () => {
  test.each(['', ' \n', 'I will speak for 5 minutes.\nThen we eat.', 'Moon (1m)\nMars (2m)'])(
    'finds no headings in %j',
    (text) => {
      expect(parseOutline(text)).toEqual({ ok: false, reason: 'noHeadings' });
    },
  );

  test('accepts 204,800 bytes', () => {
    expect(parseOutline('# A\n'.padEnd(204_800, 'x')).ok).toBe(true);
  });

  test('counts UTF-8 bytes toward the size limit', () => {
    expect(parseOutline('# Ä\n'.padEnd(204_800, 'x'))).toEqual({ ok: false, reason: 'tooLarge' });
  });
});

test('returns a refusal or headings within the limits of a section for any text', () => {
  const fragment = constantFrom(
    ...['\n', '\r', '\n# ', '\n## ', '\n- ', '\n1. ', '\n---\n', '```', '**', '<!--', '\t', '|'],
    ...['(', ')', '[', ']', ' ', '-', '–', ':', '~', '0', '7', '0:00', '9:30', '2 min', 's', 'pm'],
    ...['99h', '３分', 'Moon', 'Total: ', 'Timing: ', 'Slides ', 'Minute ', '🎤', '\uD83C'],
  );
  const outlineLikeText = array(fragment, { size: 'medium' }).map((parts) => parts.join(''));

  assert(
    property(oneof(string({ unit: 'binary' }), outlineLikeText), (text) => {
      const { headings = [] } = parseOutline(text);
      const invalidHeadings = headings.filter(
        ({ name, durationSec, cue }) =>
          name.trim() === '' ||
          name.length > 60 ||
          cue?.length > 280 ||
          (durationSec !== null &&
            !(Number.isInteger(durationSec) && durationSec > 0 && durationSec <= 86_400)),
      );
      expect(invalidHeadings).toEqual([]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
