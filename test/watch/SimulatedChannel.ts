const MAX_LATENCY_MS = 150;
const MAX_STALL_MS = 8000;

export const NO_FAULTS = { lossRate: 0, duplicationRate: 0, stallRate: 0 };

/** One direction of the link. Each message has its own delay, so messages overtake each other. */
export class SimulatedChannel {
  faults = NO_FAULTS;
  isReachable = true;
  queuedMessages = new Map();

  /** `hasQueue` selects the behaviour of WatchConnectivity over that of the Data Layer. */
  constructor(random, hasQueue, deliverMessage) {
    this.random = random;
    this.hasQueue = hasQueue;
    this.deliverMessage = deliverMessage;
  }

  sendMessage(message, queueKey) {
    if (this.isReachable) {
      this.transmitMessage(message);
      if (this.random.getBoolean(this.faults.duplicationRate)) this.transmitMessage(message);
    } else if (this.hasQueue && queueKey) {
      this.queuedMessages.delete(queueKey);
      this.queuedMessages.set(queueKey, message);
    }
  }

  setReachable(isReachable) {
    this.isReachable = isReachable;
    if (!isReachable) return;
    this.queuedMessages.forEach((message) => this.transmitMessage(message));
    this.queuedMessages.clear();
  }

  transmitMessage(message) {
    const { random, faults } = this;
    if (random.getBoolean(faults.lossRate)) return;
    const maxDelayMs = random.getBoolean(faults.stallRate) ? MAX_STALL_MS : MAX_LATENCY_MS;
    setTimeout(() => this.deliverMessage(message), random.getInteger(0, maxDelayMs));
  }
}
