import fc from 'fast-check';
import { parseJsonObject } from './parseJsonObject';
import { ignoreProgress } from './ReportProgress';

function parseContent(content) {
  return parseJsonObject(Buffer.from(content), ignoreProgress);
}

const arbitraryJsonText = fc
  .tuple(fc.dictionary(fc.string(), fc.jsonValue({ stringUnit: 'grapheme' })), fc.nat(2))
  .map(([value, indentWidth]) => JSON.stringify(value, null, indentWidth));

test('returns the same value as JSON.parse', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryJsonText, async (text) => {
      expect(await parseContent(text)).toEqual(JSON.parse(text));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('refuses a file cut at any byte as truncated', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryJsonText, fc.nat(), async (text, cutIndex) => {
      const bytes = Buffer.from(text);

      const result = parseContent(bytes.subarray(0, cutIndex % bytes.length));

      await expect(result).rejects.toMatchObject({ reason: 'truncated' });
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('ignores braces and escaped quotes inside strings', async () => {
  expect(await parseContent(String.raw`{"a":[{"b":"}\"{\\"},{"c":"{"}]}`)).toEqual({
    a: [{ b: '}"{\\' }, { c: '{' }],
  });
});

test('accepts a byte order mark and CRLF line ends', async () => {
  expect(await parseContent('\uFEFF\r\n{\r\n"a": {}\r\n}\r\n')).toEqual({ a: {} });
});

test('reports progress within a large file', async () => {
  const reportProgress = jest.fn(ignoreProgress);
  const records = Array(1000).fill({ text: 'x'.repeat(1000) });

  await parseJsonObject(Buffer.from(JSON.stringify({ records })), reportProgress);

  expect(reportProgress).toHaveBeenCalledTimes(15);
});

test.each([
  ['a PNG image', [0x89, 0x50, 0x4e, 0x47, 0x7b], 'notText'],
  ['UTF-16 text', Buffer.from('{"a":1}', 'utf16le'), 'notText'],
  ['Latin-1 text', Buffer.from('{"a":{"b":"Übung"}}', 'latin1'), 'notText'],
  ['Markdown', '# Outline {', 'unknownFormat'],
  ['a JSON array', '[{}]', 'unknownFormat'],
  ['a syntax error in the root', '{"a":{},}', 'invalidJson'],
  ['a syntax error in a nested object', '{"a":{b}}', 'invalidJson'],
  ['text after the object', '{"a":{}} {}', 'invalidJson'],
])('refuses %s', async (_name, content, expectedReason) => {
  await expect(parseContent(content)).rejects.toMatchObject({ reason: expectedReason });
});
