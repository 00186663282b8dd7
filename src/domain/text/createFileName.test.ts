import { createFileName } from './createFileName';

test.each([
  ['Seed round pitch', 'Seed round pitch.csv'],
  ['Übung 質疑 🎤', 'Übung 質疑 🎤.csv'],
  ['Q&A: "why?" <1/2>', 'Q&A why 1 2.csv'],
  ['[Draft] 100% #1', 'Draft 100 1.csv'],
  ['../../databases/app', 'databases app.csv'],
  ['First\nsecond\u0000', 'First second.csv'],
  ['photo\u202Egpj', 'photo gpj.csv'],
  ['Half \uD83C', 'Half.csv'],
  ['And then...', 'And then.csv'],
  ['CON', 'CON_.csv'],
  ['Conference', 'Conference.csv'],
  ['???', 'Speaker Timer.csv'],
  ['', 'Speaker Timer.csv'],
])('converts the title %j to %j', (title, expectedFileName) => {
  expect(createFileName(title, 'csv')).toBe(expectedFileName);
});

test.each([
  ['a', 251],
  ['質', 83],
  ['🎤', 62],
])('limits a name of repeated %s to 255 bytes', (character, expectedCount) => {
  expect(createFileName(character.repeat(300), 'csv')).toBe(
    `${character.repeat(expectedCount)}.csv`,
  );
});
