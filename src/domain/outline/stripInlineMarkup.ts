import type { Token } from 'markdown-it';
import { createMarkdownParser } from './createMarkdownParser';

const MARKUP_START = /[*_`<&\\]|~~|\]\(/;
const IRREGULAR_WHITESPACE = /\s\s|[^\S ]/;

/** Other text in angle brackets, such as `Vec<T>`, is content. */
const FORMATTING_HTML =
  /^<(?:!--|\/?(?:a|b|br|code|div|em|font|i|img|kbd|mark|p|small|span|strong|sub|sup|u)\b)/i;

const markdownParser = createMarkdownParser();

/** Returns the plain text of inline Markdown, with each run of whitespace as one space. */
export function stripInlineMarkup(markdown: string): string {
  const text = MARKUP_START.test(markdown) ? renderPlainText(markdown) : markdown;
  return (IRREGULAR_WHITESPACE.test(text) ? text.replace(/\s+/g, ' ') : text).trim();
}

function renderPlainText(markdown: string): string {
  const tokens: Token[] = [];
  markdownParser.inline.parse(markdown, markdownParser, {}, tokens);
  return tokens.map(getTokenText).join('');
}

function getTokenText({ type, content }: Token): string {
  switch (type) {
    case 'text':
      // CommonMark does not close emphasis between punctuation and a letter, as in `**時間：**5分`.
      return content.replaceAll('**', '');
    case 'softbreak':
    case 'hardbreak':
      return ' ';
    case 'html_inline':
      if (content.startsWith('<br')) return ' ';
      return FORMATTING_HTML.test(content) ? '' : content;
    case 'image':
      return '';
    default:
      return content;
  }
}
