import { NAMED_COLOURS, type ColourName } from './namedColours';
import type { Talk } from './Talk';

/** In the order of assignment, so that consecutive speakers differ clearly. */
const SPEAKER_COLOUR_NAMES: ColourName[] = [
  'blue',
  'orange',
  'teal',
  'magenta',
  'amber',
  'purple',
  'lime',
  'sky',
  'red',
  'lavender',
  'brown',
  'pink',
];

/** The new speaker gets the first colour that no other speaker has. */
export function appendSpeaker(
  { speakers }: Talk,
  id: string,
  name: string,
): Pick<Talk, 'speakers'> {
  const unusedColour = SPEAKER_COLOUR_NAMES.map((colourName) => NAMED_COLOURS[colourName]).find(
    (colour) => speakers.every((speaker) => speaker.colour !== colour),
  );
  return { speakers: [...speakers, { id, name, colour: unusedColour ?? NAMED_COLOURS.blue }] };
}

/** The speaker's sections stay, without a speaker. */
export function removeSpeaker(talk: Talk, speakerId: string): Pick<Talk, 'speakers' | 'sections'> {
  return {
    speakers: talk.speakers.filter(({ id }) => id !== speakerId),
    sections: talk.sections.map((section) =>
      section.speakerId === speakerId ? { ...section, speakerId: null } : section,
    ),
  };
}
