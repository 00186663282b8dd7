import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProBadge } from '../../components/ProBadge';
import { SplitRow } from '../../components/SplitRow';
import { canAdjustTarget } from '../../domain/run/createRunEvent';
import { formatDuration } from '../../domain/time/formatDuration';
import { useTierGate } from '../../navigation/useTierGate';
import type { RunSession } from '../../stores/run/RunSession';
import { RunButton } from './RunButton';
import { RunButtonRow } from './RunButtonRow';
import { RunText } from './RunText';
import { SessionButton } from './SessionButton';

export const TargetAdjuster = observer(function TargetAdjuster({
  session,
}: {
  session: RunSession;
}): ReactElement {
  const { t } = useTranslation();
  const { ensureFeature } = useTierGate();
  const { targetSec } = session.figures;

  function adjustTarget(deltaSec: number): void {
    if (ensureFeature('adjustTarget')) session.executeCommand({ action: 'adjustTarget', deltaSec });
  }

  return (
    <>
      <SplitRow>
        <RunText size="large">
          {t('run.options.target', { duration: formatDuration(targetSec) })}
        </RunText>
        <ProBadge feature="adjustTarget" />
      </SplitRow>
      <RunButtonRow style={styles.buttons}>
        <RunButton
          label={`−${t('quickStart.minutes', { minutes: 1 })}`}
          accessibilityLabel={t('run.options.subtractMinute')}
          isDisabled={!canAdjustTarget(targetSec, -60)}
          onPress={() => adjustTarget(-60)}
        />
        <RunButton
          label={`+${t('quickStart.minutes', { minutes: 1 })}`}
          accessibilityLabel={t('run.options.addMinute')}
          isDisabled={!canAdjustTarget(targetSec, 60)}
          onPress={() => adjustTarget(60)}
        />
        <SessionButton session={session} control="undo" />
      </RunButtonRow>
    </>
  );
});

const styles = StyleSheet.create({
  buttons: { flexWrap: 'wrap' },
});
