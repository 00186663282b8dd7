import { usePreventRemove } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { SignalSettings } from '../../components/SignalSettings';
import { useStores } from '../../components/StoresContext';
import { TimerDisplaySettings } from '../../components/TimerDisplaySettings';
import { RUN_MODES } from '../../domain/run/Run';
import { WatchSettings } from '../watch/WatchSettings';
import { BackupSettings } from './BackupSettings';
import { DeleteAllSettings } from './DeleteAllSettings';
import { GeneralSettings } from './GeneralSettings';
import { PrivacySettings } from './PrivacySettings';
import { PurchaseSettings } from './PurchaseSettings';

export const SettingsScreen = observer(function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { currentTask } = useStores().dataStore.taskRunner;
  // Other screens would edit talks or start runs while the task reads or replaces them.
  usePreventRemove(currentTask !== null, () => {});

  return (
    <Screen>
      <GeneralSettings />
      <SignalSettings modes={RUN_MODES} />
      <TimerDisplaySettings title={t('settings.timerDisplay')} />
      <WatchSettings />
      <BackupSettings />
      <PurchaseSettings />
      <PrivacySettings />
      <DeleteAllSettings />
    </Screen>
  );
});
