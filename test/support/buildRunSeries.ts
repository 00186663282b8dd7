import { buildRun } from './builders';

/** Builds one run per element of `fieldsByRun`, an hour apart and oldest first. */
export function buildRunSeries(fieldsByRun) {
  return fieldsByRun.map((fields, index) =>
    buildRun({
      id: `run-${index}`,
      startedAt: new Date(2026, 0, 1, 9 + index).toISOString(),
      ...fields,
    }),
  );
}
