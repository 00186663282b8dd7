import { hasDefaultMinimum } from './createSection';
import type { Section, Talk } from './Talk';
import { updateDefaultMinimums } from './updateDefaultMinimums';

/** A talk's only section follows a new `targetSec` until the user gives it times of its own. */
export function getSectionsForTarget(talk: Talk, targetSec: number): Section[] {
  const [section, ...otherSections] = talk.sections;
  const isFollowing =
    otherSections.length === 0 &&
    section?.plannedSec === talk.targetSec &&
    hasDefaultMinimum(section);
  return isFollowing
    ? updateDefaultMinimums([section], [{ ...section, plannedSec: targetSec }])
    : talk.sections;
}
