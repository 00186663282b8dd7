import { MAX_CUE_LENGTH, MAX_SECTION_NAME_LENGTH } from '../talk/Talk';
import { truncateText } from '../text/truncateText';
import { extractTime } from './extractTime';
import { removeSlideRange } from './findSectionSlides';
import { type Heading, MAX_MARKDOWN_LEVEL } from './Heading';
import { TIME } from './timePatterns';

type SectionText = { name: string; cue: string | null };

/** Captures both parts of `Demo (2 min): First we open…`. */
const LEAD_IN_AND_DESCRIPTION = new RegExp(
  String.raw`^(.{1,${MAX_SECTION_NAME_LENGTH}}?${TIME}(?:[^()]{0,30}[)\]）])?)(?: ?[.:] |：| [-–—] |(?<=\)) )(.+)`,
  'i',
);

/** Returns the name and cue of a section within their length limits. */
export function getSectionText(
  heading: Heading,
  hasSlides: boolean,
  bodyCue: string | null,
): SectionText {
  const name = getFullName(heading, hasSlides, bodyCue);
  if (name.length <= MAX_SECTION_NAME_LENGTH) return { name, cue: bodyCue };
  // A shortened name stays readable in full.
  const text = splitDescription(heading) ?? { name, cue: bodyCue ?? name };
  return {
    name: truncateText(text.name, MAX_SECTION_NAME_LENGTH),
    cue: truncateText(text.cue, MAX_CUE_LENGTH),
  };
}

/** A heading that holds only a time is named by the first line of its cue. */
function getFullName({ name, text }: Heading, hasSlides: boolean, cue: string | null): string {
  return (hasSlides && removeSlideRange(name)) || name || cue?.split('\n')[0] || text;
}

function splitDescription({ level, text }: Heading): { name: string; cue: string } | null {
  if (level <= MAX_MARKDOWN_LEVEL) return null;
  const [, leadIn = '', description = ''] = LEAD_IN_AND_DESCRIPTION.exec(text) ?? [];
  const { name, time } = extractTime(leadIn);
  return time && name !== '' ? { name, cue: description } : null;
}
