import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RunSession } from '../../stores/run/RunSession';
import { RunButton } from './RunButton';

export type SessionControl = 'next' | 'pause' | 'end' | 'undo';

type SessionButtonProps = { session: RunSession; control: SessionControl; isPrimary?: boolean };

/** `pause` resumes a paused run, and `next` reads "Finish" on the last section. */
export const SessionButton = observer(function SessionButton({
  session,
  control,
  isPrimary,
}: SessionButtonProps): ReactElement {
  const { t } = useTranslation();
  const action = control === 'pause' && session.state === 'paused' ? 'resume' : control;
  const isFinish = action === 'next' && !session.figures.nextSection;
  return (
    <RunButton
      label={t(isFinish ? 'run.finish' : `run.${action}`)}
      isPrimary={isPrimary}
      isDisabled={action === 'undo' && !session.undoableEvent}
      onPress={() => session.executeCommand({ action })}
    />
  );
});
