import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { IconButton } from '../components/IconButton';
import { useServices } from '../components/ServicesContext';
import { useDialogs } from '../components/useDialogs';
import type { ReportExporter, ReportFormat, ReportSubject } from '../stores/history/ReportExporter';
import { useColours } from '../theme/ColourSchemeContext';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { useTierGate } from './useTierGate';

type ExportButtonProps = { exporter: ReportExporter; subject: ReportSubject };

export const ExportButton = observer(function ExportButton({
  exporter,
  subject,
}: ExportButtonProps): ReactElement {
  const { t } = useTranslation();
  const colours = useColours();
  const { logError } = useServices();
  const { showMenu, showMessage } = useDialogs();
  const { ensureFeature } = useTierGate();

  async function exportReport(format: ReportFormat): Promise<void> {
    try {
      await exporter.exportReport(subject, format);
    } catch (error) {
      logError(`Export ${subject.kind} report as ${format}`, error);
      await showMessage(t('report.failed.title'), t('report.failed.message'));
    }
  }

  function showFormatMenu(): void {
    if (!ensureFeature('reports')) return;
    showMenu(t('report.export'), [
      { label: t('report.formats.pdf'), onSelect: () => void exportReport('pdf') },
      { label: t('report.formats.csv'), onSelect: () => void exportReport('csv') },
    ]);
  }

  return exporter.isExporting ? (
    <ActivityIndicator
      aria-label={t('report.progress')}
      color={colours.accent}
      style={styles.indicator}
    />
  ) : (
    <IconButton Icon={Share} label={t('report.export')} onPress={showFormatMenu} />
  );
});

const styles = StyleSheet.create({
  indicator: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
