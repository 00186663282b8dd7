import type { HapticPattern } from '../../src/domain/run/getRunSignals';
import type { HapticService } from '../../src/services/HapticService';

export class FakeHapticService implements HapticService {
  readonly playedPatterns: HapticPattern[] = [];

  playPattern(pattern: HapticPattern): void {
    if (pattern !== 'none') this.playedPatterns.push(pattern);
  }
}
