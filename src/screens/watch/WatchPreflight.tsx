import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SplitRow } from '../../components/SplitRow';
import { useStores } from '../../components/StoresContext';
import { SPACING } from '../../theme/metrics';
import { WatchSelection } from './WatchSelection';

export const WatchPreflight = observer(function WatchPreflight(): ReactElement | null {
  const { t } = useTranslation();
  const { settingsStore, watchStore } = useStores();
  const [hasSentTest, setHasSentTest] = useState(false);
  const { isLinked, linkState, watchIds } = watchStore;
  if (linkState === null) return watchIds.length > 0 ? <WatchSelection /> : null;

  function sendHapticTest(): void {
    watchStore.sendHapticTest();
    setHasSentTest(true);
  }

  const device = watchStore.findDevice(settingsStore.settings.selectedWatchId);
  return (
    <RowGroup title={t('watch.title')} note={t(`watch.hint.${linkState}`)}>
      <SplitRow style={styles.stateRow}>
        <AppText>{device?.name ?? t('watch.selectedWatch')}</AppText>
        <Badge label={t(`watch.state.${linkState}`)} tone={isLinked ? 'success' : 'warning'} />
      </SplitRow>
      <ListRow
        variant="action"
        label={t('watch.testVibration')}
        description={hasSentTest && isLinked ? t('watch.testVibrationSent') : undefined}
        isDisabled={!isLinked}
        onPress={sendHapticTest}
      />
    </RowGroup>
  );
});

const styles = StyleSheet.create({
  stateRow: { paddingVertical: SPACING.md },
});
