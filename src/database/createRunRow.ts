import { getRunOutcome } from '../domain/results/getRunOutcome';
import { getRunResult } from '../domain/results/getRunResult';
import { isSectionSample } from '../domain/results/resultSamples';
import { removeCues } from '../domain/run/removeCues';
import type { Run } from '../domain/run/Run';
import type { RunAnchor } from '../domain/run/RunAnchor';
import type { runs } from './schema';

/** Adds the derived columns to `run`. A finished run is stored without its cue text. */
export function createRunRow(run: Run, anchor: RunAnchor | null): typeof runs.$inferSelect {
  const result = getRunResult(run);
  const { state, durationSec, targetSec, sections } = result;
  return {
    ...run,
    anchor,
    plan: state === 'ended' || state === 'abandoned' ? removeCues(run.plan) : run.plan,
    title: run.plan.title,
    state,
    outcome: getRunOutcome(result),
    durationSec,
    targetSec,
    sectionDeltas: Object.fromEntries(
      sections.filter(isSectionSample).map(({ section, deltaSec }) => [section.id, deltaSec]),
    ),
  };
}
