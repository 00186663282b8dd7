import { sumBy } from '../sumBy';

export function sumPlannedSec(sections: readonly { plannedSec: number }[]): number {
  return sumBy(sections, (section) => section.plannedSec);
}
