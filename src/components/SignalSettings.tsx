import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RunMode } from '../domain/run/Run';
import { SOUND_SETTING_KEYS } from '../domain/settings/isSoundEnabled';
import { RowGroup } from './RowGroup';
import { useStores } from './StoresContext';
import { SwitchRow } from './SwitchRow';

/** The vibration switch and the sound switch of each of `modes`, in Settings and Preflight. */
export const SignalSettings = observer(function SignalSettings({
  modes,
}: {
  modes: readonly RunMode[];
}): ReactElement {
  const { t } = useTranslation();
  const { settingsStore } = useStores();
  return (
    <RowGroup title={t('preflight.signals.title')}>
      <SwitchRow
        label={t('preflight.signals.vibration')}
        isChecked={settingsStore.settings.isVibrationEnabled}
        onChange={(isVibrationEnabled) => settingsStore.updateSettings({ isVibrationEnabled })}
      />
      {modes.map((mode) => (
        <SwitchRow
          key={mode}
          label={t(`preflight.signals.sound.${mode}`)}
          isChecked={settingsStore.settings[SOUND_SETTING_KEYS[mode]]}
          onChange={(isEnabled) =>
            settingsStore.updateSettings({ [SOUND_SETTING_KEYS[mode]]: isEnabled })
          }
        />
      ))}
    </RowGroup>
  );
});
