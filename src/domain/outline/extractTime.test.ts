import { extractTime } from './extractTime';

test.each([
  'Demo (3m)',
  'Demo [3 MIN]',
  'Demo {3 min}',
  'Demo <3 min>',
  'Demo（３分）',
  'Demo【3分】',
  '(3 min) Demo',
  'Demo ( 3 min ):',
  '[Demo — 3 min]',
])('reads the bracketed time in %s', (text) => {
  expect(extractTime(text)).toMatchObject({ name: 'Demo', time: { lengthSec: 180 } });
});

test.each([
  'Demo (about 3 minutes)',
  'Demo (ca. 3 Min.)',
  'Demo (live, 3 min)',
  'Demo (3+ min)',
  'Demo (host (remote), 3 min)',
  'Demo (allow 3 min with questions)',
  'Demo (3 min, 8 minutes total)',
  'Demo (Speaker 1 – 3 min)',
])('reads the time among other words in %s', (text) => {
  expect(extractTime(text)).toMatchObject({ name: 'Demo', time: { lengthSec: 180 } });
});

test.each([
  'Demo - 3 min',
  'Demo—3 min',
  'Demo - 3M',
  'Demo: ~3 min',
  'Demo | 3 min',
  'Demo ..... 3 min',
  'Demo ⏱️ 3 min',
  '3 min: Demo',
  '⏱️ 3 min · Demo',
])('reads the separated time in %s', (text) => {
  expect(extractTime(text)).toMatchObject({ name: 'Demo', time: { lengthSec: 180 } });
});

test.each(['2:45+ Demo', '2:45–end Demo', '~12:00-ish - Demo', '0-5 min Demo', '5 to 9 min. Demo'])(
  'removes the whole leading position from %s',
  (text) => {
    expect(extractTime(text).name).toBe('Demo');
  },
);

test('reads a long pause as a break, not as a stage direction', () => {
  expect(extractTime('[Pause - 10 min]')).toMatchObject({
    name: 'Pause',
    time: { lengthSec: 600 },
  });
});

test('keeps one separator when the time stands between two', () => {
  expect(extractTime('Part 2 — 3 min — Demo').name).toBe('Part 2 — Demo');
});

test('treats a space after Japanese text as a separator', () => {
  expect(extractTime('まとめ 2分')).toMatchObject({ name: 'まとめ', time: { lengthSec: 120 } });
});

test('does not read the number of a part as the start of a range', () => {
  expect(extractTime('Part 1 - 5 min')).toMatchObject({ name: 'Part 1', time: { lengthSec: 300 } });
});

test('keeps a bracket that holds no time', () => {
  expect(extractTime('Demo (live) (3 min)').name).toBe('Demo (live)');
});

test('keeps a second length in the name', () => {
  expect(extractTime('Cold start: 3 s (2 min)')).toMatchObject({
    name: 'Cold start: 3 s',
    time: { lengthSec: 120 },
  });
});

test.each([
  'Chapter (2)',
  '10 minute abs',
  'Docker in 5 minutes',
  'Sound check (20 minutes before)',
  'Sound check (T-20 min)',
  'Aufbau (20 Minuten vorher)',
  '準備（30分前）',
  'Poll (at 2:30)',
  'Seed round ($2M)',
  'Reach (3M users)',
  'The web (1990s)',
  '[Pause - 2 sec]',
])('finds no time in %s', (text) => {
  expect(extractTime(text)).toMatchObject({ name: text, time: null });
});
