const SHARED_ACTIONS = ['next', 'next', 'next', 'skip', 'pause', 'resume', 'undo', 'end'];
const WATCH_ACTIONS = [...SHARED_ACTIONS, 'addMinute'];
const PHONE_COMMANDS = [
  ...SHARED_ACTIONS.map((action) => ({ action })),
  { action: 'adjustTarget', deltaSec: 60 },
  { action: 'applyCuts', cuts: [{ sectionId: 'section-1', fromSec: 10, toSec: 5 }] },
];
const REBOOT_DURATION_MS = 3000;

async function rebootPhone(simulation) {
  simulation.killPhoneApp();
  await simulation.advanceTime(REBOOT_DURATION_MS);
  simulation.services.clock.simulateReboot(0);
  await simulation.launchPhoneApp();
}

async function rebootWatch({ watch }) {
  watch.clock.simulateReboot(0);
  await watch.restartApp();
}

const WEIGHTED_STEPS = [
  [16, (simulation) => simulation.runWatchCommand(simulation.random.pickElement(WATCH_ACTIONS))],
  [12, (simulation) => simulation.runPhoneCommand(simulation.random.pickElement(PHONE_COMMANDS))],
  [6, (simulation) => simulation.setReachable(simulation.random.getBoolean())],
  [3, (simulation) => simulation.startWatchRun()],
  [1, (simulation) => simulation.startPhoneRun()],
  [1, (simulation) => simulation.discardPhoneRun()],
  [2, (simulation) => simulation.watch.sendInput('dismiss')],
  [2, (simulation) => simulation.watch.restartApp()],
  [2, (simulation) => simulation.killPhoneApp()],
  [4, (simulation) => simulation.launchPhoneApp()],
  [1, rebootPhone],
  [1, rebootWatch],
];

const STEPS = WEIGHTED_STEPS.flatMap(([weight, step]) => Array(weight).fill(step));

/** Waits for a random time, then performs one user action or one failure. */
export async function runRandomStep(simulation) {
  await simulation.advanceTime(simulation.random.getInteger(0, 3000));
  await simulation.random.pickElement(STEPS)(simulation);
}
