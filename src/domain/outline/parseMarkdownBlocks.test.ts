import { array, assert, constantFrom, property } from 'fast-check';
import { createMarkdownParser } from './createMarkdownParser';
import { parseMarkdownBlocks } from './parseMarkdownBlocks';

const getStructure = (tokens) => tokens.map(({ type, map }) => `${type} ${map}`).join('\n');

test('returns the same blocks as a parser with every rule enabled', () => {
  const fullParser = createMarkdownParser();
  const fragment = constantFrom(
    ...['\n', '\n\n', ' ', '\t', 'a', '>', '# ', '- ', '+ ', '1. ', '2) '],
    ...['-', '*', '_', '=', '---', '```', '~~~', '<div>', '<!--'],
  );

  assert(
    property(array(fragment, { maxLength: 20 }), (fragments) => {
      const source = fragments.join('');

      expect(getStructure(parseMarkdownBlocks(source))).toBe(
        getStructure(fullParser.parse(source, {})),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
