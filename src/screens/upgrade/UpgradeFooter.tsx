import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useStores } from '../../components/StoresContext';
import { PurchaseOutcomeBanner } from './PurchaseOutcomeBanner';
import type { PurchaseActions } from './usePurchaseActions';

export const UpgradeFooter = observer(function UpgradeFooter({
  actions,
}: {
  actions: PurchaseActions;
}): ReactElement {
  const { t } = useTranslation();
  const { entitlementStore, localeStore } = useStores();
  const { price, activeOperation } = entitlementStore;
  const priceText = price?.amount.toLocaleString(localeStore.language, {
    style: 'currency',
    currency: price.currency,
  });
  return (
    <>
      <PurchaseOutcomeBanner outcome={actions.outcome} />
      <AppText variant="bodyStrong" style={styles.price}>
        {priceText ? t('purchase.oneTimePrice', { price: priceText }) : t('purchase.oneTime')}
      </AppText>
      <Button
        label={t('purchase.buy')}
        isBusy={activeOperation === 'buy'}
        isDisabled={activeOperation !== null}
        onPress={() => void actions.buyPro()}
      />
      <View style={styles.restore}>
        <Button
          variant="text"
          label={t('purchase.restore')}
          isBusy={activeOperation === 'restore'}
          isDisabled={activeOperation !== null}
          onPress={() => void actions.restorePurchase()}
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  price: { textAlign: 'center' },
  restore: { alignItems: 'center' },
});
