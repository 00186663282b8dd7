import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportExporter } from '../stores/history/ReportExporter';
import { ProgressBar } from './ProgressBar';

/** Appears once an export has run long enough to report progress. */
export const ExportProgress = observer(function ExportProgress({
  exporter: { progressRatio },
}: {
  exporter: ReportExporter;
}): ReactElement | null {
  const { t } = useTranslation();
  return progressRatio ? <ProgressBar label={t('report.progress')} ratio={progressRatio} /> : null;
});
