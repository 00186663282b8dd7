import { observer } from 'mobx-react-lite';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../components/StoresContext';
import { ZoneShape } from '../../components/ZoneShape';
import { joinDetails } from '../../i18n/joinDetails';
import type { CurrentRun } from '../../stores/run/RunStore';
import { SPACING } from '../../theme/metrics';
import { RunText } from './RunText';
import { TimerText } from './TimerText';
import { ZonePaletteContext } from './ZonePaletteContext';

export const ZoneLabel = observer(function ZoneLabel({ run }: { run: CurrentRun }): ReactElement {
  const { t } = useTranslation();
  const { foreground } = use(ZonePaletteContext);
  const { timerDisplay } = useStores().settingsStore.settings;
  const { zoneStatus } = run.figures;
  const zoneName = t(`run.zones.${zoneStatus}`);
  return (
    <View style={styles.row}>
      <ZoneShape status={zoneStatus} colour={foreground} />
      <RunText size="small">
        {run.state === 'ready'
          ? t('run.ready')
          : joinDetails([zoneName, run.state === 'paused' && t('run.paused')])}
      </RunText>
      {zoneStatus === 'overTime' && timerDisplay === 'talkElapsed' && (
        <TimerText figures={run.figures} display="talkRemaining" size="small" />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
