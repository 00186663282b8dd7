import type { Appearance } from '../domain/settings/Settings';

export interface DisplayService {
  setKeepAwake(isEnabled: boolean): Promise<void>;
  /** Applies `appearance` to native views such as alerts, pickers and the keyboard. */
  setAppearance(appearance: Appearance): void;
  hideSplashScreen(): void;
}
