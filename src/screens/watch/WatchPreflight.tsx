import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { RowContent } from '../../components/RowContent';
import { RowGroup } from '../../components/RowGroup';
import { useStores } from '../../components/StoresContext';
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
      <RowContent label={device?.name ?? t('watch.selectedWatch')}>
        <Badge label={t(`watch.state.${linkState}`)} tone={isLinked ? 'success' : 'warning'} />
      </RowContent>
      <ListRow
        variant="action"
        label={t('watch.testVibration')}
        description={hasSentTest ? t('watch.testVibrationSent') : undefined}
        isDisabled={!isLinked}
        onPress={sendHapticTest}
      />
    </RowGroup>
  );
});
