import Undo from 'lucide-react-native/icons/undo-2';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SplitRow } from '../../components/SplitRow';
import { useStores } from '../../components/StoresContext';

export const UndoEndBanner = observer(function UndoEndBanner({
  runId,
}: {
  runId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { session } = useStores().runStore;
  if (session?.run.id !== runId || !session.undoableEvent) return null;
  return (
    <SplitRow>
      <AppText>{t('results.stillSpeaking')}</AppText>
      <Button
        variant="secondary"
        Icon={Undo}
        label={t('run.undo')}
        onPress={() => session.executeCommand({ action: 'undo' })}
      />
    </SplitRow>
  );
});
