import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TIMER_DISPLAYS } from '../domain/settings/Settings';
import { RadioRow } from './RadioRow';
import { RowGroup } from './RowGroup';
import { useStores } from './StoresContext';
import { SwitchRow } from './SwitchRow';

/** The display choices, shown in Settings and in the run screen's options. */
export const TimerDisplaySettings = observer(function TimerDisplaySettings({
  title,
}: {
  title?: string;
}): ReactElement {
  const { t } = useTranslation();
  const { settingsStore } = useStores();
  return (
    <RowGroup title={title}>
      {TIMER_DISPLAYS.map((timerDisplay) => (
        <RadioRow
          key={timerDisplay}
          label={t(`run.displays.${timerDisplay}`)}
          isSelected={timerDisplay === settingsStore.settings.timerDisplay}
          onSelect={() => settingsStore.updateSettings({ timerDisplay })}
        />
      ))}
      <SwitchRow
        label={t('run.options.showTimeOfDay')}
        isChecked={settingsStore.settings.isTimeOfDayShown}
        onChange={(isTimeOfDayShown) => settingsStore.updateSettings({ isTimeOfDayShown })}
      />
    </RowGroup>
  );
});
