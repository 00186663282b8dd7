import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { SaveFailureBanner } from '../../components/SaveFailureBanner';
import type { RunScreenStore } from '../../stores/run/RunScreenStore';
import { HandoffNotice } from './HandoffNotice';
import { RecoveryBanner } from './RecoveryBanner';

export const RunNotices = observer(function RunNotices({
  screenStore,
}: {
  screenStore: RunScreenStore;
}): ReactElement {
  return (
    <>
      <HandoffNotice figures={screenStore.run.figures} />
      {screenStore.isRecoveryOffered && (
        <RecoveryBanner onPress={() => screenStore.togglePanel('recovery')} />
      )}
      <SaveFailureBanner />
    </>
  );
});
