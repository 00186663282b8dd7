import type { TimeNotation } from './parseTimeNotation';
import type { OutlineLine } from './readOutlineLines';

/** Lines that count as headings have higher levels. */
export const MAX_MARKDOWN_LEVEL = 6;

/** A Markdown heading, or a line that counts as one. */
export type Heading = {
  /** Index into the result of `readOutlineLines`. */
  lineIndex: number;
  level: number;
  /** Plain text, including the time. */
  text: string;
  /** Empty when `text` holds only a time. */
  name: string;
  time: TimeNotation | null;
};

/** A heading and the lines up to the next heading of any level. */
export type HeadingBlock = {
  heading: Heading;
  bodyLines: OutlineLine[];
  /** The time in the heading, or else a time that is given for it in another line. */
  time: TimeNotation | null;
};
