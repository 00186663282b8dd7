import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { useStores } from '../../components/StoresContext';
import { useAnnouncement } from '../../components/useAnnouncement';
import { TIER_LIMITS } from '../../domain/entitlement/tierRules';
import type { ScreenProps } from '../../navigation/routes';
import { ProBenefits } from './ProBenefits';
import { PurchaseOutcomeBanner } from './PurchaseOutcomeBanner';
import { RestoreCodeCard } from './RestoreCodeCard';
import { RestoreCodeForm } from './RestoreCodeForm';
import { UpgradeFooter } from './UpgradeFooter';
import { usePurchaseActions } from './usePurchaseActions';

export const UpgradeScreen = observer(function UpgradeScreen({
  navigation,
  route,
}: ScreenProps<'Upgrade'>): ReactElement {
  const { t } = useTranslation();
  const { entitlementStore } = useStores();
  const { restoreCode } = entitlementStore;
  const actions = usePurchaseActions();
  const reason = route.params?.reason;
  useAnnouncement(restoreCode === null ? null : t('purchase.unlocked.title'));
  useEffect(() => {
    void entitlementStore.loadPrice();
  }, [entitlementStore]);

  // Each `key` resets the scroll position when the content changes.
  if (restoreCode !== null) {
    return (
      <Screen
        key="unlocked"
        footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
      >
        <StateMessage
          Icon={BadgeCheck}
          title={t('purchase.unlocked.title')}
          message={t('purchase.unlocked.message')}
        />
        <RestoreCodeCard restoreCode={restoreCode} />
      </Screen>
    );
  }

  if (actions.isCodeFormOpen) {
    return (
      <Screen key="codeForm">
        <PurchaseOutcomeBanner outcome={actions.outcome} />
        <RestoreCodeForm onCancel={actions.closeCodeForm} />
      </Screen>
    );
  }

  return (
    <Screen key="offer" footer={<UpgradeFooter actions={actions} />}>
      <AppText role="heading" variant="title">
        {t('purchase.headline')}
      </AppText>
      {reason && <AppText>{t(`purchase.reasons.${reason}`, TIER_LIMITS.free)}</AppText>}
      <ProBenefits />
    </Screen>
  );
});
