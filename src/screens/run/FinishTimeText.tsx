import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../components/StoresContext';
import type { CurrentRun } from '../../stores/run/RunStore';
import { RunText } from './RunText';

export const FinishTimeText = observer(function FinishTimeText({
  run,
}: {
  run: CurrentRun;
}): ReactElement | null {
  const { t } = useTranslation();
  const { localeStore } = useStores();
  if (run.finishWallMs === null) return null;
  return (
    <RunText size="small">
      {t('run.finishBy', { time: localeStore.formatTimeOfDay(run.finishWallMs) })}
    </RunText>
  );
});
