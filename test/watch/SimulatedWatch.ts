import { FakeClock } from '../../dev/fakes/FakeClock';

/** Simulates the watch app around a compiled core: its clock, its ids and its link. */
export class SimulatedWatch {
  clock = new FakeClock();
  receivedMessages = [];
  requestCount = 0;

  constructor(core, sendMessage) {
    this.core = core;
    this.sendMessage = sendMessage;
  }

  /** Resolves to the driver's response and the `id` that the input could use. */
  async sendInput(input, fields = {}) {
    this.requestCount += 1;
    const id = `watch-${this.requestCount}`;
    const reading = this.clock.getReading();
    const response = await this.core.sendRequest({ input, id, reading, ...fields });
    response.sent.forEach(({ message, queueKey }) => this.sendMessage(message, queueKey));
    return { ...response, id };
  }

  async handleReceivedMessages() {
    for (const message of this.receivedMessages.splice(0)) {
      await this.sendInput('receive', { message });
    }
  }

  async restartApp() {
    await this.sendInput('restart');
    await this.sendInput('tick');
    await this.sendInput('connect');
  }
}
