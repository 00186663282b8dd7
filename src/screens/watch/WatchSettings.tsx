import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useStores } from '../../components/StoresContext';
import { WatchHapticSettings } from './WatchHapticSettings';
import { WatchSelection } from './WatchSelection';

export const WatchSettings = observer(function WatchSettings(): ReactElement {
  const { linkState } = useStores().watchStore;
  return (
    <>
      <WatchSelection />
      {linkState !== null && <WatchHapticSettings />}
    </>
  );
});
