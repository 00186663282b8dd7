import { truncateText } from './truncateText';

test('keeps text of exactly maxLength', () => {
  expect(truncateText('Intro', 5)).toBe('Intro');
});

test('counts the ellipsis toward maxLength', () => {
  expect(truncateText('Introduction', 6)).toBe('Intro…');
});

test('drops whitespace before the ellipsis', () => {
  expect(truncateText('Live demo', 6)).toBe('Live…');
});

test('does not split a surrogate pair', () => {
  expect(truncateText('🎤🎤🎤', 4)).toBe('🎤…');
});
