import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RunSession } from '../../stores/run/RunSession';
import { RunButton } from './RunButton';

export const UndoButton = observer(function UndoButton({
  session,
}: {
  session: RunSession | null;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!session?.undoableEvent) return null;
  return (
    <RunButton
      label={t('common.undo')}
      onPress={() => session.executeCommand({ action: 'undo' })}
    />
  );
});
