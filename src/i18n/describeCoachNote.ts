import type { TFunction } from 'i18next';
import type { CoachNote } from '../domain/results/coach/CoachNote';
import { formatDuration } from '../domain/time/formatDuration';

function describeFinding(t: TFunction, note: CoachNote): string {
  switch (note.kind) {
    case 'overTarget':
    case 'slightlyOverTarget':
    case 'onTarget':
    case 'underTarget':
      return t(`coach.${note.kind}.finding`, {
        duration: formatDuration(note.durationSec),
        target: formatDuration(note.targetSec),
        difference: formatDuration(Math.abs(note.durationSec - note.targetSec)),
      });
    case 'sectionOver':
    case 'sectionUnder':
      return t(`coach.${note.kind}.finding`, {
        name: note.sectionName,
        actual: formatDuration(note.actualSec),
        planned: formatDuration(note.plannedSec),
      });
    case 'runsLong':
    case 'runsShort':
    case 'rushedEnding':
      return t(`coach.${note.kind}.finding`, {
        name: note.sectionName,
        matchCount: note.matchCount,
        runCount: note.runCount,
        median: formatDuration(note.medianSec),
        planned: formatDuration(note.plannedSec),
        difference: formatDuration(Math.abs(note.medianSec - note.plannedSec)),
      });
    case 'varies':
      return t('coach.varies.finding', {
        name: note.sectionName,
        runCount: note.runCount,
        min: formatDuration(note.minSec),
        max: formatDuration(note.maxSec),
      });
    case 'finishesEarly':
      return t('coach.finishesEarly.finding', {
        matchCount: note.matchCount,
        runCount: note.runCount,
        median: formatDuration(note.medianSec),
        target: formatDuration(note.targetSec),
      });
    case 'converging':
    case 'diverging':
      return t(`coach.${note.kind}.finding`, {
        runCount: note.runCount,
        from: formatDuration(note.fromSec),
        to: formatDuration(note.toSec),
      });
    case 'endedEarly':
      return t('coach.endedEarly.finding', note);
    case 'speakerShare':
      return t('coach.speakerShare.finding', note);
  }
}

/** `finding` states the note's figures, and `advice` is one thing to do. */
export function describeCoachNote(
  t: TFunction,
  note: CoachNote,
): { finding: string; advice: string } {
  return { finding: describeFinding(t, note), advice: t(`coach.${note.kind}.advice`) };
}
