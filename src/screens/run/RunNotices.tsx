import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { SaveFailureBanner } from '../../components/SaveFailureBanner';
import { useStores } from '../../components/StoresContext';
import type { RunScreenStore } from '../../stores/run/RunScreenStore';
import { HandoffNotice } from './HandoffNotice';
import { RecoveryBanner } from './RecoveryBanner';

export const RunNotices = observer(function RunNotices({
  screenStore,
}: {
  screenStore: RunScreenStore;
}): ReactElement {
  const { t } = useTranslation();
  const { endNotificationStore } = useStores();
  return (
    <>
      <HandoffNotice figures={screenStore.run.figures} />
      {screenStore.isRecoveryOffered && (
        <RecoveryBanner onPress={() => screenStore.togglePanel('recovery')} />
      )}
      <SaveFailureBanner />
      {endNotificationStore.isDeniedNoticeShown && (
        <Banner
          message={t('run.notificationsDenied')}
          action={{
            label: t('common.ok'),
            onPress: () => endNotificationStore.dismissDeniedNotice(),
          }}
        />
      )}
    </>
  );
});
