import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';
import { useStores } from './StoresContext';

export const SaveFailureBanner = observer(function SaveFailureBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { writeQueue } = useStores();
  if (!writeQueue.hasFailedWrites) return null;
  return <Banner tone="danger" message={t('common.saveFailed')} />;
});
