import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProFeature } from '../domain/entitlement/tierRules';
import { Badge } from './Badge';
import { useStores } from './StoresContext';

/** Labels `feature` on a tier that lacks it. */
export const ProBadge = observer(function ProBadge({
  feature,
}: {
  feature: ProFeature;
}): ReactElement | null {
  const { t } = useTranslation();
  const { entitlementStore } = useStores();
  if (entitlementStore.hasFeature(feature)) return null;
  return <Badge label={t('common.pro')} tone="accent" />;
});
