import { execFileSync } from 'node:child_process';
import { CoreProcess } from './CoreProcess';
import { measureDisplayDifferences } from './measureDisplayDifferences';
import { simulateFaultyLink } from './simulateFaultyLink';
import { Simulation } from './Simulation';

const FAULT_SEEDS = [...Array(1000).keys()];
const LATENCY_SEEDS = [...Array(200).keys()];

/** Each command is an array of the executable and its arguments, run from the repository root. */
export function defineSyncTests({ buildCommand: [buildTool, ...buildArguments], driverCommand }) {
  let core, simulation;

  beforeAll(() => {
    execFileSync(buildTool, buildArguments, { stdio: ['ignore', 'inherit', 'inherit'] });
    core = new CoreProcess(driverCommand);
  });

  beforeEach(() => {
    // The child process's streams need the real `nextTick`.
    jest.useFakeTimers({ now: Date.parse('2027-01-08T10:00:00Z'), doNotFake: ['nextTick'] });
  });

  afterEach(() => simulation?.dispose());

  afterAll(() => core?.stop());

  test.each(FAULT_SEEDS)('both sides converge without losing an event (seed %i)', async (seed) => {
    simulation = await Simulation.create(core, seed);

    const { savedRuns, openRuns } = await simulateFaultyLink(simulation);

    expect(savedRuns.saved).toEqual(savedRuns.expected);
    expect(openRuns.onWatch).toEqual(openRuns.onPhone);
    expect(simulation.services.loggedErrors).toEqual([]);
  });

  test.each(LATENCY_SEEDS)('the displays agree within 100 ms (seed %i)', async (seed) => {
    simulation = await Simulation.create(core, seed);

    const differencesMs = await measureDisplayDifferences(simulation);

    expect(Math.max(...differencesMs)).toBeLessThanOrEqual(100);
  });
}
