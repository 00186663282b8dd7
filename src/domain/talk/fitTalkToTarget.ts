import { sumBy } from '../sumBy';
import { getLowerBoundSec, isFlexibleSection } from './sectionBounds';
import { sumPlannedSec } from './sumPlannedSec';
import type { SectionTiming } from './Talk';

const ROUNDING_STEP_SEC = 5;

export type FitResult<FittedSection> =
  | { ok: true; sections: FittedSection[] }
  | { ok: false; reason: 'targetTooShort'; minTargetSec: number }
  | { ok: false; reason: 'noFlexibleSections' };

function getWeight(section: SectionTiming): number {
  return section.plannedSec * (1 + 0.25 * (section.priority - 3));
}

/** Shares `availableSec` by weight. Sections below their lower bound are clamped, repeatedly. */
function scaleSections(sections: SectionTiming[], availableSec: number): SectionTiming[] {
  const totalWeight = sumBy(sections, getWeight);
  const getShareSec = (section: SectionTiming): number =>
    (availableSec * getWeight(section)) / totalWeight;
  const isBelowBound = (section: SectionTiming): boolean =>
    getShareSec(section) < getLowerBoundSec(section);

  if (!sections.some(isBelowBound)) {
    return sections.map((section) => ({ ...section, plannedSec: getShareSec(section) }));
  }
  const clampedSections = sections
    .filter(isBelowBound)
    .map((section) => ({ ...section, plannedSec: getLowerBoundSec(section) }));
  const scaledSections = scaleSections(
    sections.filter((section) => !isBelowBound(section)),
    availableSec - sumPlannedSec(clampedSections),
  );
  return copyPlannedTimes(sections, [...clampedSections, ...scaledSections]);
}

function roundSection(section: SectionTiming): SectionTiming {
  const roundedSec = Math.round(section.plannedSec / ROUNDING_STEP_SEC) * ROUNDING_STEP_SEC;
  return { ...section, plannedSec: Math.max(roundedSec, getLowerBoundSec(section)) };
}

/** Gives the rounding residue to sections by descending priority, as far as their bounds allow. */
function distributeResidue(sections: SectionTiming[], availableSec: number): SectionTiming[] {
  let residueSec = availableSec - sumPlannedSec(sections);
  return [...sections]
    .sort((first, second) => second.priority - first.priority)
    .map((section) => {
      const plannedSec = Math.max(section.plannedSec + residueSec, getLowerBoundSec(section));
      residueSec -= plannedSec - section.plannedSec;
      return { ...section, plannedSec };
    });
}

function copyPlannedTimes<FittedSection extends SectionTiming>(
  sections: readonly FittedSection[],
  sources: SectionTiming[],
): FittedSection[] {
  const plannedSecById = new Map(sources.map((source) => [source.id, source.plannedSec]));
  return sections.map((section) => ({
    ...section,
    plannedSec: plannedSecById.get(section.id) ?? section.plannedSec,
  }));
}

/** Smart Fit: rescales the flexible sections so that all sections add up to `targetSec`. */
export function fitTalkToTarget<FittedSection extends SectionTiming>(
  talk: { sections: readonly FittedSection[]; protectedEndingSectionId: string | null },
  targetSec: number,
): FitResult<FittedSection> {
  const flexibleSections = talk.sections.filter((section) =>
    isFlexibleSection(section, talk.protectedEndingSectionId),
  );
  const inflexibleSec = sumPlannedSec(talk.sections) - sumPlannedSec(flexibleSections);
  const minTargetSec = inflexibleSec + sumBy(flexibleSections, getLowerBoundSec);
  if (targetSec < minTargetSec) return { ok: false, reason: 'targetTooShort', minTargetSec };
  if (flexibleSections.length === 0 && targetSec > inflexibleSec) {
    return { ok: false, reason: 'noFlexibleSections' };
  }

  const availableSec = targetSec - inflexibleSec;
  const roundedSections = scaleSections(flexibleSections, availableSec).map(roundSection);
  const fittedSections = distributeResidue(roundedSections, availableSec);
  return { ok: true, sections: copyPlannedTimes(talk.sections, fittedSections) };
}
