import { getRunProgress } from '../../../src/domain/run/getRunProgress';
import { createRunSetup } from '../../../src/domain/run/RunSetup';
import { createStores } from '../../../src/stores/createStores';
import { createBackupText, restoreBackupText } from '../../support/backupActions';
import { buildSection, buildTalk } from '../../support/builders';
import { createTestServices } from '../../support/createTestServices';
import { loadStoredRuns } from '../../support/loadStoredRuns';
import { RunModel } from './RunModel';

const ABANDONING_DOWNTIME_MS = 7 * 3_600_000;
const TALK = buildTalk({
  sections: ['a', 'b', 'c', 'd'].map((id) => buildSection({ id, plannedSec: 1200 })),
});

function mapValues(record, mapValue) {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, mapValue(value)]));
}

function getSectionEndsMs({ plan, events }) {
  return getRunProgress(plan, events, 0).marks.flatMap((mark) => mark.endedAtMs ?? []);
}

/** Applies each step to the real stores on SQLite, and to a model of what they must then hold. */
export class PhoneSimulation {
  nowMs = 0;
  tier = 'free';
  areWritesFailing = false;
  // Only wall time bridges a reboot, so a reboot and a clock change between two successful writes
  // make the interval indeterminate. The simulation skips whichever would come second.
  hasUnstoredClockChange = false;
  hasUnstoredReboot = false;
  currentRunId = null;
  /** `RunModel` by run id: as the app shows them, and as the database holds them. */
  runs = {};
  storedRuns = {};
  backup = null;

  static async create() {
    const simulation = new PhoneSimulation();
    simulation.services = await createTestServices({ talks: [TALK] });
    simulation.services.sqlDriver.shouldFail = ({ sql }) =>
      simulation.areWritesFailing && /^(insert|update|delete)/i.test(sql);
    simulation.stores = await createStores(simulation.services);
    return simulation;
  }

  get unfinishedRun() {
    const run = this.runs[this.currentRunId];
    return run?.isUnfinished ? run : null;
  }

  /** `delayMs` exceeds every debounce interval and the write retry delay. */
  async executeStep({ delayMs, method, argument }) {
    await this[method](argument);
    await jest.advanceTimersByTimeAsync(delayMs);
    this.nowMs += delayMs;
    if (this.areWritesFailing) return;
    this.storedRuns = this.runs;
    this.hasUnstoredClockChange = false;
    this.hasUnstoredReboot = false;
  }

  getExpectedState() {
    const run = this.unfinishedRun;
    return {
      tier: this.tier,
      storedSectionEndsMs: mapValues(this.storedRuns, (storedRun) => storedRun.sectionEndsMs),
      display: run && {
        state: run.state,
        sectionIndex: run.sectionEndsMs.length,
        remainingSec: run.targetSec - Math.floor(run.getElapsedMs(this.nowMs) / 1000),
      },
    };
  }

  async getActualState() {
    const session = this.stores.runStore.unfinishedSession;
    const rows = await loadStoredRuns(this.services);
    return {
      tier: this.stores.entitlementStore.tier,
      storedSectionEndsMs: Object.fromEntries(rows.map((row) => [row.id, getSectionEndsMs(row)])),
      display: session && {
        state: session.state,
        sectionIndex: session.figures.sectionIndex,
        remainingSec: session.figures.remainingSec,
      },
    };
  }

  startRun() {
    const { runStore } = this.stores;
    runStore.prepareRun(createRunSetup({ talk: TALK, talkId: TALK.id }));
    runStore.startRun();
    this.applyCommandToModel({ action: 'end' });
    this.currentRunId = runStore.session.run.id;
    this.runs = { ...this.runs, [this.currentRunId]: RunModel.start(this.nowMs, TALK) };
  }

  executeCommand(command) {
    this.stores.runStore.session?.executeCommand(command);
    this.applyCommandToModel(command);
  }

  suspendApp({ durationMs, clockChangeMs }) {
    this.services.lifecycle.setInForeground(false);
    this.sleepDevice(durationMs, clockChangeMs);
    this.services.lifecycle.setInForeground(true);
  }

  async killApp({ durationMs, clockChangeMs }) {
    this.stores.dispose();
    this.sleepDevice(durationMs, clockChangeMs);
    await this.launchApp();
  }

  async killAppPastAbandonmentTimeout() {
    this.storedRuns = mapValues(this.storedRuns, (run) => run.abandon());
    await this.killApp({ durationMs: ABANDONING_DOWNTIME_MS, clockChangeMs: 0 });
  }

  async rebootDevice(downtimeMs) {
    if (this.hasUnstoredClockChange) return;
    this.hasUnstoredReboot = true;
    this.stores.dispose();
    this.services.clock.simulateReboot(downtimeMs);
    this.nowMs += downtimeMs;
    await this.launchApp();
  }

  setWritesFailing(areWritesFailing) {
    this.areWritesFailing = areWritesFailing;
  }

  async buyPro(connection) {
    this.services.purchases.connection = connection;
    await this.stores.entitlementStore.buyPro();
    if (connection === 'online') this.tier = 'pro';
  }

  async restorePurchase(connection) {
    this.services.purchases.connection = connection;
    await this.stores.entitlementStore.restoreFromStoredToken();
  }

  async createBackup() {
    if (this.areWritesFailing) return;
    const text = await createBackupText(this);
    this.backup = { text, runs: mapValues(this.runs, (run) => run.abandon()) };
  }

  async restoreBackup() {
    if (!this.backup) return;
    const restoration = restoreBackupText(this, this.backup.text);
    if (this.areWritesFailing || this.unfinishedRun) {
      await expect(restoration).rejects.toThrow(/blocked|Injected failure/);
      return;
    }
    await restoration;
    this.runs = this.backup.runs;
    this.currentRunId = null;
  }

  applyCommandToModel(command) {
    const run = this.runs[this.currentRunId]?.applyCommand(command, this.nowMs);
    if (run) this.runs = { ...this.runs, [this.currentRunId]: run };
  }

  sleepDevice(durationMs, clockChangeMs) {
    this.services.clock.simulateSleep(durationMs);
    this.nowMs += durationMs;
    if (this.hasUnstoredReboot) return;
    this.services.clock.shiftWallTime(clockChangeMs);
    this.hasUnstoredClockChange ||= clockChangeMs !== 0;
  }

  async launchApp() {
    this.stores = await createStores(this.services);
    this.runs = this.storedRuns;
    this.currentRunId = Object.keys(this.runs).find((runId) => this.runs[runId].isUnfinished);
  }
}
