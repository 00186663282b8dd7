import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SplitRow } from '../../components/SplitRow';
import type { SectionCut } from '../../domain/run/RunEvent';
import { formatDuration } from '../../domain/time/formatDuration';
import type { RunScreenStore } from '../../stores/run/RunScreenStore';
import { RunButton } from './RunButton';
import { RunPanel } from './RunPanel';
import { RunText } from './RunText';

function CutRow({ name, cut }: { name: string; cut: SectionCut }): ReactElement {
  const { t } = useTranslation();
  const from = formatDuration(cut.fromSec);
  const to = formatDuration(cut.toSec);
  return (
    <SplitRow accessible aria-label={t('common.timeChanged', { name, from, to })}>
      <RunText size="large">{name}</RunText>
      <RunText size="large">{`${from} → ${to}`}</RunText>
    </SplitRow>
  );
}

export const RecoveryPanel = observer(function RecoveryPanel({
  screenStore,
}: {
  screenStore: RunScreenStore;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!screenStore.recoveryPlan) return null;
  const { cuts, remainingOverrunSec } = screenStore.recoveryPlan;
  return (
    <RunPanel
      title={t('run.recovery.title')}
      buttons={
        <>
          <RunButton
            label={t('run.recovery.dismiss')}
            onPress={() => screenStore.decideRecovery(false)}
          />
          {cuts.length > 0 && (
            <RunButton
              isPrimary
              label={t('run.recovery.accept')}
              onPress={() => screenStore.decideRecovery(true)}
            />
          )}
        </>
      }
    >
      {screenStore.run.plan.sections.map(({ id, name }) => {
        const cut = cuts.find(({ sectionId }) => sectionId === id);
        return cut && <CutRow key={id} name={name} cut={cut} />;
      })}
      {cuts.length === 0 && <RunText>{t('run.recovery.noCuts')}</RunText>}
      <RunText>
        {remainingOverrunSec > 0
          ? t('run.recovery.stillOver', { duration: formatDuration(remainingOverrunSec) })
          : t('run.recovery.onTime')}
      </RunText>
    </RunPanel>
  );
});
