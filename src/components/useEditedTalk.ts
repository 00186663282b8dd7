import { useState } from 'react';
import { EditedTalk } from '../stores/editor/EditedTalk';
import { useStores } from './StoresContext';

/** Returns `null` if the talk does not exist, or no longer does. Call it in an observer. */
export function useEditedTalk(talkId: string): EditedTalk | null {
  const { talkStore } = useStores();
  const [editedTalk] = useState(() => {
    const talk = talkStore.findTalk(talkId);
    return talk && new EditedTalk(talkStore, talk);
  });
  return editedTalk && !editedTalk.isDeleted ? editedTalk : null;
}
