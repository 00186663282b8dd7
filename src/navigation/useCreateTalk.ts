import { useStores } from '../components/StoresContext';
import type { TalkContent } from '../domain/talk/createTalkContent';
import type { Talk } from '../domain/talk/Talk';
import { resetToHomeAndOpen } from './resetToHomeAndOpen';
import { useAppNavigation } from './routes';
import { useTierGate } from './useTierGate';

/** Returns a function that adds a talk and opens its editor, or explains why the quota forbids it. */
export function useCreateTalk(): (content: TalkContent) => Talk | null {
  const navigation = useAppNavigation();
  const { ensureTalkQuota } = useTierGate();
  const { talkStore } = useStores();

  return function createTalk(content) {
    // The second tap of a double tap arrives after the editor has taken the focus.
    if (!navigation.isFocused() || !ensureTalkQuota()) return null;
    const talk = talkStore.addTalk(content);
    if (talk) resetToHomeAndOpen(navigation, { name: 'TalkEditor', params: { talkId: talk.id } });
    return talk;
  };
}
