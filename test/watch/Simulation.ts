import { setImmediate as flushPromises } from 'node:timers/promises';
import { createRunSetup } from '../../src/domain/run/RunSetup';
import { createStores } from '../../src/stores/createStores';
import { buildSection, buildTalk } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { SeededRandom } from './SeededRandom';
import { SimulatedChannel } from './SimulatedChannel';
import { SimulatedWatch } from './SimulatedWatch';

const WATCH_ID = 'watch';
const MAX_CLOCK_OFFSET_MS = 600_000;

function buildRandomTalk(random) {
  const sections = Array.from({ length: random.getInteger(2, 8) }, (_, index) =>
    buildSection({
      id: `section-${index}`,
      name: `Übung "質疑" 🎤 ${index}`,
      plannedSec: random.getInteger(10, 30),
    }),
  );
  return buildTalk({ sections, autoAdvance: random.getBoolean(0.2) });
}

/** The phone's real stores and a compiled core, joined by a simulated link under fake timers. */
export class Simulation {
  /** By run id, what the users did: `{ source, eventIds, isDiscarded }`. */
  expectedRuns = new Map();
  /** `null` while the phone app is not running. */
  stores = null;

  static async create(core, seed) {
    const random = new SeededRandom(seed);
    const talk = buildRandomTalk(random);
    const settings = { selectedWatchId: WATCH_ID };
    const services = await createTestServices({ tier: 'pro', talks: [talk], settings });
    const simulation = new Simulation(core, random, talk, services);
    await simulation.watch.sendInput('reset');
    await simulation.launchPhoneApp();
    await simulation.advanceTime(2000);
    return simulation;
  }

  constructor(core, random, talk, services) {
    Object.assign(this, { random, talk, services });
    const isApple = random.getBoolean();
    const toWatch = new SimulatedChannel(random, isApple, (message) =>
      this.watch.receivedMessages.push(message),
    );
    const toPhone = new SimulatedChannel(random, isApple, (message) =>
      services.watchTransport.receiveMessage(WATCH_ID, message),
    );
    this.channels = [toWatch, toPhone];
    this.watch = new SimulatedWatch(core, (message, key) => toPhone.sendMessage(message, key));
    this.watch.clock.shiftWallTime(random.getInteger(-MAX_CLOCK_OFFSET_MS, MAX_CLOCK_OFFSET_MS));
    this.watch.clock.hasBootId = services.clock.hasBootId = !isApple;
    services.watchTransport.pairWatch({
      get device() {
        const { isReachable } = toWatch;
        return { id: WATCH_ID, name: 'Watch', isAppInstalled: true, isReachable };
      },
      receiveMessage: (message, queueKey) => toWatch.sendMessage(message, queueKey),
    });
  }

  /** The fake clock does not advance while either side computes. The watch ticks at the end. */
  async advanceTime(durationMs) {
    let hasElapsed = false;
    setTimeout(() => (hasElapsed = true), durationMs);
    await flushPromises();
    while (!hasElapsed) {
      jest.advanceTimersToNextTimer();
      await this.watch.handleReceivedMessages();
      await flushPromises();
    }
    await this.watch.sendInput('tick');
  }

  setFaults(faults) {
    this.channels.forEach((channel) => (channel.faults = faults));
  }

  async setReachable(isReachable) {
    this.channels.forEach((channel) => channel.setReachable(isReachable));
    this.services.watchTransport.emitEvent('onWatchesChange');
    if (isReachable) await this.watch.sendInput('connect');
  }

  async launchPhoneApp() {
    this.stores ??= await createStores(this.services);
  }

  killPhoneApp() {
    this.stores?.dispose();
    this.stores = null;
  }

  async startPhoneRun() {
    await this.launchPhoneApp();
    const { runStore } = this.stores;
    const previousSession = runStore.session;
    this.recordPhoneEvents(previousSession, () =>
      runStore.prepareRun(createRunSetup({ talk: this.talk, talkId: this.talk.id })),
    );
    runStore.startRun();
    this.expectedRuns.set(runStore.session.run.id, { source: 'phone', eventIds: [] });
  }

  async startWatchRun() {
    const { id, storedRunIds } = await this.watch.sendInput('start', { talkId: this.talk.id });
    if (storedRunIds.includes(id)) this.expectedRuns.set(id, { source: 'watch', eventIds: [] });
  }

  runPhoneCommand(command) {
    const session = this.stores?.runStore.session;
    this.recordPhoneEvents(session, () => session?.executeCommand(command));
  }

  async runWatchCommand(action) {
    const { run } = await this.watch.sendInput('read');
    const { id, sent } = await this.watch.sendInput('command', { action });
    if (sent.length > 0) this.expectedRuns.get(run.runId).eventIds.push(id);
  }

  discardPhoneRun() {
    const runId = this.stores?.runStore.session?.run.id;
    if (!runId) return;
    this.stores.runStore.discardRun(runId);
    this.expectedRuns.get(runId).isDiscarded = true;
  }

  recordPhoneEvents(session, changeRun) {
    const previousEventCount = session?.run.events.length;
    changeRun();
    if (!session) return;
    const newEventIds = session.run.events.slice(previousEventCount).map((event) => event.id);
    this.expectedRuns.get(session.run.id).eventIds.push(...newEventIds);
  }

  dispose() {
    this.killPhoneApp();
    jest.clearAllTimers();
  }
}
