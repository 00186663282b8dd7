import { createSection } from './createSection';
import { createTalkContent, type TalkContent } from './createTalkContent';
import { sumPlannedSec } from './sumPlannedSec';

/** `plannedSec` by section key, in order. No format exceeds the free tier's section limit. */
const TALK_FORMATS = {
  lightning: { opening: 30, mainPoint: 240, closing: 30 },
  pitch: { opening: 60, problem: 120, solution: 240, market: 120, ask: 60 },
  conference: {
    introduction: 120,
    background: 240,
    mainPart: 540,
    conclusion: 120,
    questions: 180,
  },
  panel: { welcome: 180, introductions: 420, discussion: 1080, questions: 840, closing: 180 },
  elevatorPitch: { opening: 10, problem: 15, solution: 25, ask: 10 },
  toast: { welcome: 30, story: 120, raiseGlass: 30 },
  productDemo: { problem: 120, demo: 480, questions: 240, nextSteps: 60 },
  thesisDefence: {
    introduction: 240,
    background: 300,
    methods: 360,
    results: 660,
    conclusion: 240,
  },
  webinar: { welcome: 300, mainPart: 1800, demo: 600, questions: 720, nextSteps: 180 },
};

export type FormatId = keyof typeof TALK_FORMATS;

type FormatSectionKey = { [Id in FormatId]: keyof (typeof TALK_FORMATS)[Id] }[FormatId];

export const FORMAT_IDS = Object.keys(TALK_FORMATS) as FormatId[];

export function createTalkFromFormat(
  formatId: FormatId,
  title: string,
  getSectionName: (key: FormatSectionKey) => string,
): TalkContent {
  const sections = Object.entries(TALK_FORMATS[formatId]).map(([key, plannedSec]) =>
    createSection({ id: key, name: getSectionName(key as FormatSectionKey), plannedSec }),
  );
  return createTalkContent({ title, targetSec: sumPlannedSec(sections), sections });
}
