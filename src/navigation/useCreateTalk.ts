import { useTranslation } from 'react-i18next';
import { useStores } from '../components/StoresContext';
import { useDialogs } from '../components/useDialogs';
import { isWithinSectionLimit, TIER_LIMITS } from '../domain/entitlement/tierRules';
import type { TalkContent } from '../domain/talk/createTalkContent';
import type { Talk } from '../domain/talk/Talk';
import { resetToHomeAndOpen } from './resetToHomeAndOpen';
import { useAppNavigation } from './routes';
import { useTierGate } from './useTierGate';

/** Returns a function that adds a talk and opens its editor, or explains why the tier forbids it. */
export function useCreateTalk(): (content: TalkContent) => Talk | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showConfirmation } = useDialogs();
  const { ensureTalkQuota } = useTierGate();
  const { entitlementStore, talkStore } = useStores();

  async function explainSectionLimit({ title, sections }: TalkContent): Promise<void> {
    const limit = TIER_LIMITS[entitlementStore.tier].maxSectionCount;
    const shouldShowPro = await showConfirmation({
      title: t('data.sectionLimit.title'),
      message: t('data.sectionLimit.message', { title, sectionCount: sections.length, limit }),
      confirmLabel: t('data.sectionLimit.confirm'),
    });
    if (shouldShowPro) navigation.navigate('Upgrade', { reason: 'sectionLimit' });
  }

  return function createTalk(content) {
    // The second tap of a double tap arrives after the editor has taken the focus.
    if (!navigation.isFocused() || !ensureTalkQuota()) return null;
    if (!isWithinSectionLimit(entitlementStore.tier, content)) {
      void explainSectionLimit(content);
      return null;
    }
    const talk = talkStore.addTalk(content);
    if (talk) resetToHomeAndOpen(navigation, { name: 'TalkEditor', params: { talkId: talk.id } });
    return talk;
  };
}
