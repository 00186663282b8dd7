import { createHash } from 'node:crypto';

export class SeededRandom {
  drawCount = 0;

  constructor(seed) {
    this.seed = seed;
  }

  /** Returns a number from 0 up to, but not including, 1. */
  getFraction() {
    this.drawCount += 1;
    const digest = createHash('sha256').update(`${this.seed}:${this.drawCount}`).digest();
    return digest.readUInt32BE() / 2 ** 32;
  }

  /** `min` and `max` are inclusive. */
  getInteger(min, max) {
    return min + Math.floor(this.getFraction() * (max - min + 1));
  }

  getBoolean(probability = 0.5) {
    return this.getFraction() < probability;
  }

  pickElement(elements) {
    return elements[this.getInteger(0, elements.length - 1)];
  }
}
