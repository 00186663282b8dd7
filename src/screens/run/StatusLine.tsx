import { observer } from 'mobx-react-lite';
import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../components/StoresContext';
import { useWallMinute } from '../../components/useWallMinute';
import type { CurrentRun } from '../../stores/run/RunStore';
import { SPACING } from '../../theme/metrics';
import { WatchLinkIndicator } from '../watch/WatchLinkIndicator';
import { PaceText } from './PaceText';
import { RunText } from './RunText';
import { ZoneLabel } from './ZoneLabel';
import { ZonePaletteContext } from './ZonePaletteContext';

const TimeOfDayText = observer(function TimeOfDayText(): ReactElement {
  const { localeStore } = useStores();
  return <RunText size="small">{localeStore.formatTimeOfDay(useWallMinute())}</RunText>;
});

export const StatusLine = observer(function StatusLine({ run }: { run: CurrentRun }): ReactElement {
  const { foreground } = use(ZonePaletteContext);
  const { isTimeOfDayShown } = useStores().settingsStore.settings;
  return (
    <View style={styles.line}>
      <ZoneLabel run={run} />
      <View style={styles.trailing}>
        <PaceText figures={run.figures} />
        {isTimeOfDayShown && <TimeOfDayText />}
        <WatchLinkIndicator colour={foreground} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md },
  trailing: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
