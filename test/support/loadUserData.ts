import { loadStoredRuns } from './loadStoredRuns';
import { loadStoredTalks } from './loadStoredTalks';

function compareIds(first, second) {
  return first.id.localeCompare(second.id);
}

/** Returns the stored talks and runs by id, without the runs' device-specific `anchor`. */
export async function loadUserData(services) {
  const talks = await loadStoredTalks(services);
  const runRows = await loadStoredRuns(services);
  return {
    talks: talks.sort(compareIds),
    runs: runRows.sort(compareIds).map(({ anchor, ...row }) => row),
  };
}
