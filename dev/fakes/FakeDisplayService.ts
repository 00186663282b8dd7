import type { Appearance } from '../../src/domain/settings/Settings';
import type { DisplayService } from '../../src/services/DisplayService';

export class FakeDisplayService implements DisplayService {
  isKeptAwake = false;
  appearance: Appearance = 'system';

  setKeepAwake(isEnabled: boolean): Promise<void> {
    this.isKeptAwake = isEnabled;
    return Promise.resolve();
  }

  setAppearance(appearance: Appearance): void {
    this.appearance = appearance;
  }

  hideSplashScreen(): void {}
}
