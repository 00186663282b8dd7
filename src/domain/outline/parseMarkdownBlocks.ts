import type { Token } from 'markdown-it';
import { createMarkdownParser } from './createMarkdownParser';

/** Each pattern matches every text to which the block rule can apply. */
const PRECONDITION_BY_RULE = {
  blockquote: />/,
  fence: /```|~~~/,
  heading: /#/,
  hr: /([-*_])[ \t]*\1[ \t]*\1/,
  html_block: /</,
  lheading: /[-=][ \t]*$/m,
  list: /^[ \t>]*(?:[-*+]|\d+[.)])/m,
};

const markdownParser = createMarkdownParser();

/** Returns the block tokens of `source`, without parsing their inline content. */
export function parseMarkdownBlocks(source: string): Token[] {
  // markdown-it tries each enabled rule on each line, which costs more than one search per rule.
  for (const [rule, precondition] of Object.entries(PRECONDITION_BY_RULE)) {
    if (precondition.test(source)) markdownParser.block.ruler.enable(rule);
    else markdownParser.block.ruler.disable(rule);
  }
  const tokens: Token[] = [];
  markdownParser.block.parse(source, markdownParser, {}, tokens);
  return tokens;
}
