import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useStores } from '../../components/StoresContext';

export const PermissionNotice = observer(function PermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { endNotificationStore } = useStores();
  if (!endNotificationStore.isDeniedNoticeShown) return null;
  return (
    <Banner
      message={t('run.notificationsDenied')}
      action={{ label: t('common.ok'), onPress: () => endNotificationStore.dismissDeniedNotice() }}
    />
  );
});
