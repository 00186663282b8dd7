import { useTranslation } from 'react-i18next';
import { useStores } from '../components/StoresContext';
import { useDialogs } from '../components/useDialogs';
import { TIER_LIMITS, type ProFeature } from '../domain/entitlement/tierRules';
import { useAppNavigation } from './routes';

type TierGate = {
  ensureFeature: (feature: ProFeature) => boolean;
  ensureTalkQuota: () => boolean;
};

/** Each check returns true if the tier allows the action, and otherwise tells the user why not. */
export function useTierGate(): TierGate {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showMessage } = useDialogs();
  const { entitlementStore, talkStore } = useStores();

  function ensureFeature(feature: ProFeature): boolean {
    if (entitlementStore.hasFeature(feature)) return true;
    navigation.navigate('Upgrade', { reason: feature });
    return false;
  }

  function ensureTalkQuota(): boolean {
    if (talkStore.canAddTalk) return true;
    if (entitlementStore.tier === 'free') {
      navigation.navigate('Upgrade', { reason: 'talkLimit' });
    } else {
      const limit = TIER_LIMITS.pro.maxTalkCount;
      void showMessage(t('home.talkLimit.title'), t('home.talkLimit.message', { limit }));
    }
    return false;
  }

  return { ensureFeature, ensureTalkQuota };
}
