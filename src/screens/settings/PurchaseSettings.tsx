import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { RowContent } from '../../components/RowContent';
import { RowGroup } from '../../components/RowGroup';
import { useStores } from '../../components/StoresContext';
import { useAppNavigation } from '../../navigation/routes';
import { PurchaseOutcomeBanner } from '../upgrade/PurchaseOutcomeBanner';
import { RestoreCodeCard } from '../upgrade/RestoreCodeCard';
import { RestoreCodeForm } from '../upgrade/RestoreCodeForm';
import { usePurchaseActions } from '../upgrade/usePurchaseActions';

export const PurchaseSettings = observer(function PurchaseSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { tier, restoreCode, activeOperation } = useStores().entitlementStore;
  const actions = usePurchaseActions();
  const activityIndicator = <ActivityIndicator aria-label={t('purchase.contactingStore')} />;
  return (
    <>
      <RowGroup title={t('common.screenTitles.Upgrade')}>
        <RowContent label={t('purchase.tierLabel')} value={t(`purchase.tiers.${tier}`)} />
        {tier === 'free' && (
          <ListRow
            label={t('purchase.showBenefits')}
            onPress={() => navigation.navigate('Upgrade')}
          />
        )}
        {tier === 'free' && (
          <ListRow
            variant="action"
            label={t('purchase.buy')}
            description={t('purchase.oneTime')}
            isDisabled={activeOperation !== null}
            onPress={() => void actions.buyPro()}
          >
            {activeOperation === 'buy' && activityIndicator}
          </ListRow>
        )}
        <ListRow
          variant="action"
          label={t('purchase.restore')}
          isDisabled={activeOperation !== null}
          onPress={() => void actions.restorePurchase()}
        >
          {activeOperation === 'restore' && activityIndicator}
        </ListRow>
      </RowGroup>
      <PurchaseOutcomeBanner outcome={actions.outcome} />
      {actions.isCodeFormOpen && <RestoreCodeForm onCancel={actions.closeCodeForm} />}
      {restoreCode !== null && <RestoreCodeCard restoreCode={restoreCode} />}
    </>
  );
});
