import type { TFunction } from 'i18next';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getMaxMegabytes, type FileKind } from '../domain/backup/fileFormats';
import { InvalidFileError } from '../domain/backup/InvalidFileError';
import { UnfinishedRunError } from '../stores/data/UnfinishedRunError';
import { useServices } from './ServicesContext';
import { useDialogs } from './useDialogs';

type DataAction = 'createBackup' | 'restoreBackup' | 'deleteAllData' | 'share' | 'importTalk';

function describeInvalidFile(
  t: TFunction,
  { reason, location }: InvalidFileError,
  expectedKind: FileKind,
): string {
  if (reason === 'tooLarge' || reason === 'otherFileKind') {
    const megabytes = getMaxMegabytes(expectedKind);
    return t(`data.causes.${reason}.${expectedKind}`, { megabytes });
  }
  return t(`data.causes.${reason}`, { location });
}

/**
 * Returns a function that executes an action and shows the cause of its failure. It ignores a call
 * during another, because the system allows only one file picker or share sheet.
 */
export function useDataAction(): (action: DataAction, executeAction: () => Promise<void>) => void {
  const { t } = useTranslation();
  const { logError } = useServices();
  const { showMessage } = useDialogs();
  const isExecutingRef = useRef(false);

  function showFailure(action: DataAction, error: unknown): Promise<void> {
    const title = t(`data.failures.${action}`);
    if (error instanceof InvalidFileError) {
      const expectedKind = action === 'importTalk' ? 'talk' : 'backup';
      return showMessage(title, describeInvalidFile(t, error, expectedKind));
    }
    if (error instanceof UnfinishedRunError) {
      return showMessage(title, t('data.causes.unfinishedRun'));
    }
    logError(`Execute ${action}`, error);
    return showMessage(title, t('data.causes.unknown'));
  }

  return function startAction(action, executeAction) {
    if (isExecutingRef.current) return;
    isExecutingRef.current = true;
    void executeAction()
      .catch((error: unknown) => showFailure(action, error))
      .finally(() => {
        isExecutingRef.current = false;
      });
  };
}
