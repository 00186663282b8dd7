import type { Section } from './Talk';

const DEFAULT_PRIORITY = 3;

export function getDefaultMinSec(plannedSec: number): number {
  return Math.floor(plannedSec / 2);
}

export function hasDefaultMinimum(section: Pick<Section, 'minSec' | 'plannedSec'>): boolean {
  return section.minSec === getDefaultMinSec(section.plannedSec);
}

export function createSection(
  fields: Pick<Section, 'id' | 'name' | 'plannedSec'> & Partial<Section>,
): Section {
  return {
    minSec: getDefaultMinSec(fields.plannedSec),
    fixed: false,
    priority: DEFAULT_PRIORITY,
    speakerId: null,
    slideFrom: null,
    slideTo: null,
    cue: null,
    ...fields,
  };
}
