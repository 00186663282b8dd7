import { getRunProgress } from '../../src/domain/run/getRunProgress';

async function measureDifferenceMs({ stores, watch }) {
  const { session } = stores.runStore;
  const { remainingMs } = getRunProgress(session.plan, session.run.events, session.readAtMs());
  const { run } = await watch.sendInput('read');
  return Math.abs(run.remainingMs - remainingMs);
}

/** Returns the difference in `remainingMs` after each step of a run that both sides control. */
export async function measureDisplayDifferences(simulation) {
  const { random, watch } = simulation;
  const runCommand = (action) =>
    random.getBoolean()
      ? simulation.runPhoneCommand({ action })
      : simulation.runWatchCommand(action);
  const steps = [
    () => (random.getBoolean() ? simulation.startPhoneRun() : simulation.startWatchRun()),
    () => runCommand('pause'),
    () => runCommand('resume'),
    () => watch.restartApp(),
    () => runCommand('next'),
  ];

  const differencesMs = [];
  for (const step of steps) {
    await step();
    await simulation.advanceTime(random.getInteger(1200, 3000));
    differencesMs.push(await measureDifferenceMs(simulation));
  }
  return differencesMs;
}
