import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../components/ServicesContext';
import { useStores } from '../../components/StoresContext';
import { useDialogs } from '../../components/useDialogs';
import { TIER_LIMITS } from '../../domain/entitlement/tierRules';
import type { ScreenProps } from '../../navigation/routes';
import { OutlineImportStore } from '../../stores/outline/OutlineImportStore';
import { OutlinePreview } from './OutlinePreview';
import { OutlineSourceForm } from './OutlineSourceForm';

export const OutlineImportScreen = observer(function OutlineImportScreen({
  navigation,
}: ScreenProps<'OutlineImport'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { entitlementStore } = useStores();
  const { showConfirmation } = useDialogs();
  const [store] = useState(
    () => new OutlineImportStore(services, TIER_LIMITS[entitlementStore.tier].maxSectionCount),
  );

  async function confirmDiscard(action: NavigationAction): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('outline.discard.title'),
      message: t('outline.discard.message'),
      confirmLabel: t('outline.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(action);
  }

  usePreventRemove(store.hasPastedText || store.preview !== null, ({ data: { action } }) => {
    // Creating the talk resets the stack; every other removal is Back.
    if (action.type === 'RESET') navigation.dispatch(action);
    else if (store.preview) store.closePreview();
    else void confirmDiscard(action);
  });

  return store.preview ? (
    <OutlinePreview preview={store.preview} />
  ) : (
    <OutlineSourceForm store={store} />
  );
});
