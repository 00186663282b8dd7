import type { RunProgress } from '../../src/domain/run/getRunProgress';
import type { HapticPattern } from '../../src/domain/run/getRunSignals';
import { encodeWatchMessage } from '../../src/domain/watch/encodeWatchMessage';
import type { WatchDevice } from '../../src/services/WatchTransport';
import type { FakeServices } from './FakeServices';
import { FakeWatchCore } from './FakeWatchCore';
import { createEmptyWatchStorage } from './WatchStorage';

export type PhoneServices = Pick<FakeServices, 'clock' | 'createId' | 'watchTransport'>;

/** A paired watch whose link delivers at once while it is reachable, and loses all else. */
export class FakeWatch {
  readonly receivedMessages: string[] = [];
  readonly playedPatterns: HapticPattern[] = [];
  storage = createEmptyWatchStorage();
  core: FakeWatchCore;
  device: WatchDevice;

  constructor(
    private readonly services: PhoneServices,
    deviceFields: Partial<WatchDevice> = {},
  ) {
    this.device = {
      id: 'fake-watch',
      name: 'Test Watch',
      isAppInstalled: true,
      isReachable: true,
      ...deviceFields,
    };
    this.core = this.createCore();
    services.watchTransport.pairWatch(this);
  }

  receiveMessage(message: string): void {
    if (!this.device.isReachable) return;
    this.receivedMessages.push(message);
    this.core.receiveMessage(message);
  }

  setReachable(isReachable: boolean): void {
    this.device = { ...this.device, isReachable };
    this.services.watchTransport.emitEvent('onWatchesChange');
    if (isReachable) this.core.connect();
  }

  restartApp(): void {
    this.core = this.createCore();
    this.core.connect();
  }

  reinstallApp(): void {
    this.storage = createEmptyWatchStorage();
    this.restartApp();
  }

  getTalkTitles(): string[] {
    return this.core.getTalks().map((talk) => talk.title);
  }

  /** Returns `null` while the watch shows its talk chooser. */
  getDisplayedProgress(): RunProgress | null {
    const run = this.core.getCurrentRun();
    return run && this.core.getProgress(run);
  }

  private createCore(): FakeWatchCore {
    const { clock, createId, watchTransport } = this.services;
    return new FakeWatchCore(this.storage, {
      getReading: () => clock.getReading(),
      createId,
      sendMessage: (message) => {
        const { id, isReachable } = this.device;
        if (isReachable) watchTransport.receiveMessage(id, encodeWatchMessage(message));
      },
      playHapticPattern: (pattern) => this.playedPatterns.push(pattern),
    });
  }
}
