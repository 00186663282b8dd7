import createMarkdownIt, { type MarkdownIt } from 'markdown-it';

export function createMarkdownParser(): MarkdownIt {
  // The `reference` rule would consume `[0:30]: Intro` as a link definition.
  return createMarkdownIt('commonmark').enable('strikethrough').disable('reference');
}
