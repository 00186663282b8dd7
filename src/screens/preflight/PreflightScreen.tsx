import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useStores } from '../../components/StoresContext';
import type { ScreenProps } from '../../navigation/routes';
import { LivePreflight } from './LivePreflight';
import { RehearsalPreflight } from './RehearsalPreflight';

export const PreflightScreen = observer(function PreflightScreen({
  route: { params },
}: ScreenProps<'Preflight'>): ReactElement | null {
  const talk = useStores().talkStore.findTalk(params.talkId);
  if (!talk) return null;
  return params.mode === 'live' ? (
    <LivePreflight talk={talk} />
  ) : (
    <RehearsalPreflight talk={talk} />
  );
});
