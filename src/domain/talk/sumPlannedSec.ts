export function sumPlannedSec(sections: readonly { plannedSec: number }[]): number {
  return sections.reduce((totalSec, section) => totalSec + section.plannedSec, 0);
}
