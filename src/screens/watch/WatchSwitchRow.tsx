import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../components/StoresContext';
import { SwitchRow } from '../../components/SwitchRow';

/** Switching a watch on switches any other off. */
export const WatchSwitchRow = observer(function WatchSwitchRow({
  watchId,
}: {
  watchId: string;
}): ReactElement {
  const { t } = useTranslation();
  const { settingsStore, watchStore } = useStores();
  const device = watchStore.findDevice(watchId);
  const linkState =
    watchId === settingsStore.settings.selectedWatchId ? watchStore.linkState : null;

  function getDescription(): string | undefined {
    if (linkState === null) return device?.isAppInstalled ? undefined : t('watch.state.appMissing');
    const state = t(`watch.state.${linkState}`);
    return watchStore.isLinked ? state : `${state}\n${t(`watch.hint.${linkState}`)}`;
  }

  return (
    <SwitchRow
      label={device?.name ?? t('watch.selectedWatch')}
      description={getDescription()}
      isChecked={linkState !== null}
      onChange={(isChecked) =>
        settingsStore.updateSettings({ selectedWatchId: isChecked ? watchId : null })
      }
    />
  );
});
