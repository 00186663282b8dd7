import { useTranslation } from 'react-i18next';
import { useStores } from '../components/StoresContext';
import { useDataAction } from '../components/useDataAction';
import { useDialogs } from '../components/useDialogs';
import { TIER_LIMITS } from '../domain/entitlement/tierRules';
import type { TalkContent } from '../domain/talk/createTalkContent';
import type { Talk } from '../domain/talk/Talk';
import { useAppNavigation } from './routes';
import { useCreateTalk } from './useCreateTalk';
import { useTierGate } from './useTierGate';

type TalkFiles = { shareTalk: (talk: Talk) => void; importTalk: () => void };

export function useTalkFiles(): TalkFiles {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const createTalk = useCreateTalk();
  const startAction = useDataAction();
  const { showConfirmation } = useDialogs();
  const { ensureTalkQuota } = useTierGate();
  const { dataStore, entitlementStore } = useStores();

  async function explainSectionLimit(
    { title, sections }: TalkContent,
    limit: number,
  ): Promise<void> {
    const shouldShowPro = await showConfirmation({
      title: t('data.sectionLimit.title'),
      message: t('data.sectionLimit.message', { title, sectionCount: sections.length, limit }),
      confirmLabel: t('data.sectionLimit.confirm'),
    });
    if (shouldShowPro) navigation.navigate('Upgrade', { reason: 'sectionLimit' });
  }

  async function importTalk(): Promise<void> {
    if (!ensureTalkQuota()) return;
    const talk = await dataStore.pickTalk();
    if (!talk) return;
    const { maxSectionCount } = TIER_LIMITS[entitlementStore.tier];
    if (talk.sections.length > maxSectionCount) await explainSectionLimit(talk, maxSectionCount);
    else createTalk(talk);
  }

  return {
    shareTalk: (talk) => startAction('share', () => dataStore.shareTalk(talk)),
    importTalk: () => startAction('importTalk', importTalk),
  };
}
