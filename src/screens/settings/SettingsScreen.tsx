import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { SignalSettings } from '../../components/SignalSettings';
import { TimerDisplaySettings } from '../../components/TimerDisplaySettings';
import { RUN_MODES } from '../../domain/run/Run';
import { WatchSettings } from '../watch/WatchSettings';
import { PurchaseSettings } from './PurchaseSettings';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <SignalSettings modes={RUN_MODES} />
      <TimerDisplaySettings />
      <WatchSettings />
      <PurchaseSettings />
    </Screen>
  );
}
