import { useTranslation } from 'react-i18next';
import { useStores } from '../components/StoresContext';
import { useDialogs } from '../components/useDialogs';
import { MAX_TITLE_LENGTH, type Talk } from '../domain/talk/Talk';
import { truncateText } from '../domain/text/truncateText';
import { useAppNavigation } from './routes';
import { useCreateTalk } from './useCreateTalk';
import { useTalkFiles } from './useTalkFiles';
import { useTierGate } from './useTierGate';

/** Returns a function that shows the actions on a talk, for its card and its editor. */
export function useTalkMenu(): (talk: Talk) => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const createTalk = useCreateTalk();
  const { showConfirmation, showMenu } = useDialogs();
  const { ensureTalkQuota } = useTierGate();
  const { shareTalk } = useTalkFiles();
  const { entitlementStore, talkStore } = useStores();

  function duplicateTalk(talk: Talk): void {
    const title = t('home.talkMenu.copyTitle', { title: talk.title });
    createTalk({ ...talk, title: truncateText(title, MAX_TITLE_LENGTH) });
  }

  function toggleArchived(talk: Talk): void {
    if (!talk.isArchived || ensureTalkQuota()) talkStore.setArchived(talk.id, !talk.isArchived);
  }

  async function deleteTalk(talk: Talk): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('home.deleteTalk.title', { title: talk.title }),
      message: t('home.deleteTalk.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) talkStore.deleteTalk(talk.id);
  }

  return function showTalkMenu(talk) {
    const talkId = talk.id;
    const historyItem = {
      label: t('common.screenTitles.History'),
      onSelect: () => navigation.navigate('History', { talkId }),
    };
    showMenu(talk.title, [
      {
        label: t('common.goLive'),
        onSelect: () => navigation.navigate('Preflight', { talkId, mode: 'live' }),
      },
      {
        label: t('common.rehearse'),
        onSelect: () => navigation.navigate('Preflight', { talkId, mode: 'practice' }),
      },
      ...(entitlementStore.hasFeature('statistics') ? [historyItem] : []),
      { label: t('home.talkMenu.share'), onSelect: () => shareTalk(talk) },
      { label: t('home.talkMenu.duplicate'), onSelect: () => duplicateTalk(talk) },
      {
        label: t(talk.isArchived ? 'home.talkMenu.unarchive' : 'home.talkMenu.archive'),
        onSelect: () => toggleArchived(talk),
      },
      { label: t('common.delete'), isDestructive: true, onSelect: () => void deleteTalk(talk) },
    ]);
  };
}
