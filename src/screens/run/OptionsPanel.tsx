import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TimerDisplaySettings } from '../../components/TimerDisplaySettings';
import { useAppNavigation } from '../../navigation/routes';
import type { RunScreenStore } from '../../stores/run/RunScreenStore';
import { FinishTimeText } from './FinishTimeText';
import { RunButton } from './RunButton';
import { RunPanel } from './RunPanel';
import { TargetAdjuster } from './TargetAdjuster';

export const OptionsPanel = observer(function OptionsPanel({
  screenStore,
}: {
  screenStore: RunScreenStore;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RunPanel
      title={t('run.options.title')}
      buttons={
        <>
          <RunButton label={t('run.options.home')} onPress={() => navigation.popToTop()} />
          <RunButton isPrimary label={t('common.done')} onPress={() => screenStore.closePanel()} />
        </>
      }
    >
      <FinishTimeText run={screenStore.run} />
      {screenStore.session && <TargetAdjuster session={screenStore.session} />}
      <TimerDisplaySettings />
    </RunPanel>
  );
});
