import fc from 'fast-check';
import { PhoneSimulation } from './PhoneSimulation';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 50);
const SEQUENCE_SEED = Number(process.env.SEQUENCE_SEED ?? 1);
const TIMEOUT_PER_SEQUENCE_MS = 2000;

const durationMs = fc.integer({ min: 1, max: 300_000 });
const interruption = fc.record({
  durationMs,
  clockChangeMs: fc.constantFrom(0, 0, 0, 1500, 3_600_000, -3_600_000, 86_400_000),
});
const connection = fc.constantFrom('online', 'unreachable');
const command = fc.constantFrom(
  ...['next', 'next', 'next', 'pause', 'resume', 'undo', 'undo', 'end'].map((action) => ({
    action,
  })),
  { action: 'adjustTarget', deltaSec: 60 },
  { action: 'adjustTarget', deltaSec: -60 },
);

function createStep(weight, method, argument = fc.constant(null)) {
  const delayMs = fc.integer({ min: 3000, max: 12_000 });
  return { weight, arbitrary: fc.record({ method: fc.constant(method), argument, delayMs }) };
}

const step = fc.oneof(
  createStep(14, 'executeCommand', command),
  createStep(3, 'startRun'),
  createStep(3, 'suspendApp', interruption),
  createStep(3, 'killApp', interruption),
  createStep(3, 'rebootDevice', durationMs),
  createStep(3, 'setWritesFailing', fc.constantFrom(true, false, false)),
  createStep(2, 'createBackup'),
  createStep(2, 'restoreBackup'),
  createStep(1, 'killAppPastAbandonmentTimeout'),
  createStep(1, 'buyPro', connection),
  createStep(1, 'restorePurchase', connection),
);

async function checkSequence(steps) {
  const simulation = await PhoneSimulation.create();
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 8) });
  try {
    for (const currentStep of steps) {
      await simulation.executeStep(currentStep);
      expect(await simulation.getActualState()).toEqual(simulation.getExpectedState());
    }
  } finally {
    simulation.stores.dispose();
    jest.useRealTimers();
  }
}

test('still offers Undo of End after a restore that failed', async () => {
  const steps = [
    ['startRun'],
    ['createBackup'],
    ['setWritesFailing', true],
    ['executeCommand', { action: 'end' }],
    ['restoreBackup'],
    ['executeCommand', { action: 'undo' }],
  ].map(([method, argument]) => ({ method, argument, delayMs: 3000 }));

  await expect(checkSequence(steps)).resolves.toBeUndefined();
});

test(
  'keeps every stored mark and an exact countdown through any sequence of faults',
  async () => {
    const steps = fc.array(step, { maxLength: 60, size: 'max' });

    await fc.assert(fc.asyncProperty(steps, checkSequence), {
      seed: SEQUENCE_SEED,
      numRuns: SEQUENCE_COUNT,
    });
  },
  SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS,
);
