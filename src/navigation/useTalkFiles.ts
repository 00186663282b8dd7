import { useStores } from '../components/StoresContext';
import { useDataAction } from '../components/useDataAction';
import type { Talk } from '../domain/talk/Talk';
import { useCreateTalk } from './useCreateTalk';
import { useTierGate } from './useTierGate';

type TalkFiles = { shareTalk: (talk: Talk) => void; importTalk: () => void };

export function useTalkFiles(): TalkFiles {
  const createTalk = useCreateTalk();
  const startAction = useDataAction();
  const { ensureTalkQuota } = useTierGate();
  const { dataStore } = useStores();

  async function importTalk(): Promise<void> {
    if (!ensureTalkQuota()) return;
    const talk = await dataStore.pickTalk();
    if (talk) createTalk(talk);
  }

  return {
    shareTalk: (talk) => startAction('share', () => dataStore.shareTalk(talk)),
    importTalk: () => startAction('importTalk', importTalk),
  };
}
