import { createSection } from './createSection';
import { sumPlannedSec } from './sumPlannedSec';
import { MIN_DURATION_SEC, type Section, type Talk } from './Talk';

const DEFAULT_PLANNED_SEC = 60;

type SectionList = Pick<Talk, 'sections' | 'protectedEndingSectionId'>;

/** The protected ending is always the last section. */
export function setEndingProtected(sections: Section[], isProtected: boolean): SectionList {
  const lastSectionId = sections.at(-1)?.id ?? null;
  return { sections, protectedEndingSectionId: isProtected ? lastSectionId : null };
}

function replaceSections(talk: SectionList, sections: Section[]): SectionList {
  return setEndingProtected(sections, talk.protectedEndingSectionId !== null);
}

/** The new section takes the part of the target that is not planned yet, if there is any. */
export function appendSection(talk: Talk, id: string, name: string): SectionList {
  const unplannedSec = talk.targetSec - sumPlannedSec(talk.sections);
  const plannedSec = unplannedSec >= MIN_DURATION_SEC ? unplannedSec : DEFAULT_PLANNED_SEC;
  return replaceSections(talk, [...talk.sections, createSection({ id, name, plannedSec })]);
}

/** A talk keeps its only section. */
export function removeSection(talk: SectionList, sectionId: string): SectionList {
  const sections = talk.sections.filter(({ id }) => id !== sectionId);
  return replaceSections(talk, sections.length > 0 ? sections : talk.sections);
}

/** Moves a section by `offset` positions, at most to either end of the list. */
export function moveSection(talk: SectionList, sectionId: string, offset: number): SectionList {
  const sections = [...talk.sections];
  const index = sections.findIndex(({ id }) => id === sectionId);
  const movedSections = sections.splice(index, 1);
  sections.splice(Math.max(index + offset, 0), 0, ...movedSections);
  return replaceSections(talk, sections);
}
