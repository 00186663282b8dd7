import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useServices } from '../../components/ServicesContext';
import { useStores } from '../../components/StoresContext';
import type { MuteState } from '../../services/AudioService';

export const DeviceWarnings = observer(function DeviceWarnings(): ReactElement {
  const { t } = useTranslation();
  const { audio } = useServices();
  const { endNotificationStore } = useStores();
  const [muteState, setMuteState] = useState<MuteState>('unknown');
  useEffect(() => audio.addMuteStateListener(setMuteState), [audio]);
  return (
    <>
      {muteState === 'muted' && <Banner message={t('preflight.muted')} />}
      {endNotificationStore.permission === 'denied' && (
        <Banner
          message={t('run.notificationsDenied')}
          action={{
            label: t('preflight.openSettings'),
            onPress: () => endNotificationStore.openSystemSettings(),
          }}
        />
      )}
    </>
  );
});
