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
    ['a time label above a rule', '# Moon\nIt is close.\nTiming: 2 min\n---\n# Mars'],
    ['a total', '# Moon\n# Mars\n# Total time (5 min)'],
  ])('finds no heading in %s', (_, text) => {
    expect(parseOutline(text).headings).toMatchObject([{ name: 'Moon' }, { name: 'Mars' }]);
  });

  test('joins the lines of an underlined heading', () => {
    expect(getNames(parseLines('The far side', 'of the Moon', '---'))).toEqual([
      'The far side of the Moon',
    ]);
  });

  test.each(['Runtime: 5 min', 'Overall (5 min)'])(
    'reads the heading %s as a section',
    (heading) => {
      const outline = parseHeadings(['Parser: 2 min', heading]);

      expect([outline.targetSec, getDurations(outline)]).toEqual([null, [120, 300]]);
    },
  );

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

  test('reads a duration that is well below the total of the other sections as a section time', () => {
    const outline = parseLines('# Overview', 'Duration: 4 min', '# A (3m)', '# B (3m)', '# C (3m)');

    expect([outline.targetSec, getDurations(outline)]).toEqual([null, [240, 180, 180, 180]]);
  });

  test('takes the target from the heading above all timed sections', () => {
    const outline = parseLines('# Abstract', '# Plan (10 min)', '## A (4m)', '## B (5m)');

    expect(outline.targetSec).toBe(600);
  });

  test('takes no target from a heading above only some timed sections', () => {
    const outline = parseLines('# One (9 min)', '## A (4m)', '## B (5m)', '# Two', '## C (1m)');

    expect(outline.targetSec).toBeNull();
  });
});

describe('durations', () => {
  test.each([
    ['estimates', ['A (1-2 min)', 'B (2 to 3 min)', 'C (30s–1min)'], [90, 150, 45]],
    ['ranges that chain from 0', ['A (0-1 min)', 'B (1-5 min)'], [60, 240]],
    ['an estimate after a chain', ['A (0-4 min)', 'B (4-9 min)', 'C (2-3 min)'], [240, 300, 150]],
    ['an estimate after an estimate from 0', ['A (0-1 min)', 'B (5-7 min)'], [60, 360]],
    ['a chain with a break', ['A (0-40 min)', 'B (50-70 min)', 'C (70-80 min)'], [2400, 1200, 600]],
    ['times of day with dots', ['09.00 - 09.10 A', '09.10 - 10.00 B'], [600, 3000]],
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

  test.each([
    ['ranges', ['# A (0-2 min)', '# B', '## C (2-5 min)', '## D (5-6 min)', '## E (6-8 min)']],
    ['start times', ['# 0:00 A', '## 2:00 C', '## 5:00 D', '## 6:00 E', '# 8:00 F']],
  ])('continues %s across heading levels', (_, lines) => {
    expect(getDurations(parseLines(...lines))).toEqual([180, 60, 120]);
  });

  test('reads a single span as minutes and seconds whatever the target', () => {
    const outline = parseLines('# Talk (45 min)', '## A (0:00–0:30)', '## B (40 min)');

    expect(getDurations(outline)).toEqual([30, 2400]);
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

describe('recurring time lines', () => {
  test.each([
    (time) => `Dust\n\n**Narration (${time})**`,
    (time) => `Dust\n\n*(${time})*`,
    (time) => `Dust\n\n⏱ ${time} · slowly`,
    (time) => `- Dust\n- On screen: ${time}`,
    (time) => `[${time}] Look up.`,
    (time) => `## Picture\n## Narration (${time})`,
    (time) => `## Picture\n## Narration\nTiming: ${time}`,
  ])('gives each heading the time that recurs under it in notation %#', (formatBody) => {
    const outline = parseLines(
      ...['# Moon', formatBody('1 min')],
      ...['# Mars', formatBody('2 min')],
      ...['# Venus', formatBody('3 min')],
    );

    expect(getSections(outline)).toMatchObject([
      { name: 'Moon', durationSec: 60 },
      { name: 'Mars', durationSec: 120 },
      { name: 'Venus', durationSec: 180 },
    ]);
  });

  test('leaves the recurring line out of the cue', () => {
    const body = '**Narration (1 min)**\n\nLook up.';

    expect(parseLines('# A', body, '# B', body, '# C', body).headings[0].cue).toBe('Look up.');
  });

  test('keeps subheadings with different names as the sections', () => {
    const outline = parseLines(
      '# A',
      '## Lab: x (1m)',
      '# B',
      '## Lab: y (1m)',
      '# C',
      '## Lab: z (1m)',
    );

    expect(getNames(outline)).toEqual(['Lab: x', 'Lab: y', 'Lab: z']);
  });

  test('keeps an item that recurs among other timed items as a section', () => {
    const items = '- Lecture (1h)\n- Lab (1h)';

    expect(getSections(parseLines('# A', items, '# B', items, '# C', items))).toHaveLength(6);
  });
});

describe('speaker notes in comments', () => {
  test.each([
    '# Mars\nDust\n<!-- ~2 min -->',
    '# Mars\n<!-- 2 minutes. Ask about dust. -->',
    '# Mars\n<!-- 1:00–3:00 — ask about dust -->',
    '# Mars\n<!--\nNotes (2 min): ask about dust\n-->',
    '# Mars\n<!--\nAsk about dust.\n\n[2 min]\n-->',
    '# Mars\n## Dust\n<!-- Timing: 2 min -->',
    '<!-- Timing: 2 min -->\n# Mars',
  ])('reads the time of the slide %j', (slide) => {
    expect(getDurations(parseLines('# Moon', '---', slide))).toEqual([null, 120]);
  });

  test.each(['<!-- 2 minutes later it landed -->', '<!-- Light needs 13 minutes -->'])(
    'finds no time in %s',
    (comment) => {
      expect(getDurations(parseLines('# Mars', comment))).toEqual([null]);
    },
  );

  test('does not take the time of the title slide as the target', () => {
    const outline = parseLines(
      '# Planets',
      '<!-- Time: 30s -->',
      '---',
      '## Mars',
      '<!-- Time: 2m -->',
    );

    expect(outline.targetSec).toBeNull();
  });

  test('counts start times from the title slide', () => {
    const outline = parseLines(
      '# Planets\n<!-- 0:00 -->\n---',
      '## Moon\n<!-- 0:30 -->\n---',
      '## Mars\n<!-- 2:00 -->',
    );

    expect(getDurations(outline)).toEqual([90, null]);
  });
});

describe('tables', () => {
  test.each([
    ['a unit in the header', '|Topic|Minutes|', '|Moon|5|'],
    ['start and end columns', '|Start|End|Topic|', '|9:00|9:05|Moon|'],
    ['a cumulative column', '|Topic|Time|Elapsed|', '|Moon|5:00|7:00|'],
    ['a speaker before the topic', '|Time|Speaker|Topic|', '|5 min|Host|Moon|'],
    ['an emoji before the topic', '|Time|Mode|Topic|', '|5 min|🎤|Moon|'],
  ])('reads a row with %s', (_, headerRow, row) => {
    const outline = parseLines(headerRow, '|-|-|', row, row, row);

    expect(outline.headings[0]).toMatchObject({ name: 'Moon', durationSec: 300 });
  });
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
    ['plain lines mixed with a bullet', 'Moon - 1 min\nMars - 2 min\n- Venus - 3 min'],
    ['a list with a lettered number', '1. Moon (1m)\n2a. Mars (2m)\n2b. Venus (3m)'],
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

  test('includes an untimed numbered item when there is no heading', () => {
    const outline = parseLines('1. A (1m)', '2. B (1m)', '3. C (1m)', '4. Questions');

    expect(getNames(outline)).toEqual(['A', 'B', 'C', 'Questions']);
  });

  test('reads a label word among lines of the same form as a section name', () => {
    const outline = parseLines('Parser: 2 min', 'Runtime: 5 min', 'Tools: 1 min');

    expect(getNames(outline)).toEqual(['Parser', 'Runtime', 'Tools']);
  });

  test('takes a long description after the time as the cue', () => {
    const description = 'Explain why the far side has many more craters than the near side.';
    const outline = parseLines(`- **Moon (1m).** ${description}`, '- Mars (2m)', '- Venus (3m)');

    expect(outline.headings[0]).toMatchObject({ name: 'Moon', cue: description });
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
    ...['\n<!-- ', '-->', '\n|Min|End|\n|-|-|\n|', 'Runtime: ', 'x'.repeat(60), '. '],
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
