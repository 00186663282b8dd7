import { observer } from 'mobx-react-lite';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../components/StoresContext';
import { ZoneShape } from '../../components/ZoneShape';
import type { CurrentRun } from '../../stores/run/RunStore';
import { SPACING } from '../../theme/metrics';
import { StatusText } from './StatusText';
import { TimerText } from './TimerText';
import { ZonePaletteContext } from './ZonePaletteContext';

export const ZoneLabel = observer(function ZoneLabel({ run }: { run: CurrentRun }): ReactElement {
  const { t } = useTranslation();
  const { foreground } = use(ZonePaletteContext);
  const { timerDisplay } = useStores().settingsStore.settings;
  const { zoneStatus } = run.figures;
  return (
    <View style={styles.row}>
      <ZoneShape status={zoneStatus} colour={foreground} />
      <StatusText>
        {t(
          run.state === 'ready' || run.state === 'paused'
            ? `run.${run.state}`
            : `run.zones.${zoneStatus}`,
        )}
      </StatusText>
      {zoneStatus === 'overTime' && timerDisplay === 'talkElapsed' && (
        <TimerText figures={run.figures} display="talkRemaining" size="small" />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
