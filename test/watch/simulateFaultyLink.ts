import { getRunProgress } from '../../src/domain/run/getRunProgress';
import { runRandomStep } from './runRandomStep';
import { NO_FAULTS } from './SimulatedChannel';

const STEP_COUNT = 25;
/** Longer than the longest stall, so no message is in transit afterwards. */
const RECOVERY_DURATION_MS = 10_000;

async function loadPhoneRun({ stores }, runId) {
  return (await stores.savedRunStore.loadRun(runId))?.run ?? null;
}

/** Returns both sides' view of each run that is open on the watch, ending each to reach the next. */
async function readOpenRuns(simulation) {
  const views = { onWatch: [], onPhone: [] };
  let { run } = await simulation.watch.sendInput('read');
  while (run && views.onWatch.length <= simulation.expectedRuns.size) {
    const { runId, state, marks, eventIds, atMs } = run;
    const watchMarks = marks.map((mark) => ({ endedAtMs: null, ...mark }));
    views.onWatch.push({ state, marks: watchMarks, eventIds: eventIds.sort() });

    const phoneRun = await loadPhoneRun(simulation, runId);
    const progress = phoneRun && getRunProgress(phoneRun.plan, phoneRun.events, atMs);
    const phoneEventIds = phoneRun?.events.map((event) => event.id).sort();
    views.onPhone.push({ state: progress?.state, marks: progress?.marks, eventIds: phoneEventIds });

    await simulation.runWatchCommand('end');
    await simulation.advanceTime(1000);
    ({ run } = await simulation.watch.sendInput('dismiss'));
  }
  return views;
}

async function readSavedRuns(simulation) {
  const runs = { saved: {}, expected: {} };
  for (const [runId, { source, eventIds, isDiscarded }] of simulation.expectedRuns) {
    const run = await loadPhoneRun(simulation, runId);
    const savedEventIds = run?.events.map((event) => event.id).sort();
    runs.saved[runId] = run && { source: run.source, eventIds: savedEventIds };
    runs.expected[runId] = isDiscarded ? null : { source, eventIds: [...eventIds].sort() };
  }
  return runs;
}

/** Runs random steps over a faulty link, repairs the link, and returns what each side then holds. */
export async function simulateFaultyLink(simulation) {
  const { random } = simulation;
  simulation.setFaults({
    lossRate: random.getFraction() * 0.5,
    duplicationRate: random.getFraction() * 0.3,
    stallRate: random.getFraction() * 0.3,
  });
  await (random.getBoolean() ? simulation.startPhoneRun() : simulation.startWatchRun());
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) await runRandomStep(simulation);

  simulation.setFaults(NO_FAULTS);
  await simulation.launchPhoneApp();
  await simulation.setReachable(true);
  await simulation.advanceTime(RECOVERY_DURATION_MS);
  return { savedRuns: await readSavedRuns(simulation), openRuns: await readOpenRuns(simulation) };
}
