import type { HistoryRepository } from '../../database/HistoryRepository';
import type { CoachNote } from '../../domain/results/coach/CoachNote';
import { getFullCoachNotes } from '../../domain/results/coach/getCoachNotes';
import { getRunResult } from '../../domain/results/getRunResult';
import { RECENT_RESULT_COUNT } from '../../domain/results/resultSamples';
import type { Run } from '../../domain/run/Run';

/** Reads only runs before `run`, so that later runs do not change its notes. */
export async function loadFullCoachNotes(
  repository: HistoryRepository,
  run: Run,
): Promise<CoachNote[]> {
  const page = { before: run, limit: RECENT_RESULT_COUNT - 1 };
  const earlierRuns = run.talkId === null ? [] : await repository.loadEndedRuns(run.talkId, page);
  return getFullCoachNotes(getRunResult(run), earlierRuns.map(getRunResult));
}
