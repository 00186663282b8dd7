import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { useServices } from '../components/ServicesContext';
import { useDialogs } from '../components/useDialogs';
import type { ReportExporter, ReportFormat, ReportSubject } from '../stores/history/ReportExporter';
import { useColours } from '../theme/ColourSchemeContext';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { useTierGate } from './useTierGate';

function ExportProgress({ ratio }: { ratio: number }): ReactElement {
  const { t } = useTranslation();
  const colours = useColours();
  const percent = Math.round(ratio * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('report.progress')}
      aria-valuetext={t('results.percent', { percent })}
      style={styles.progress}
    >
      {percent > 0 && (
        <AppText variant="captionStrong" colour="accent">
          {t('results.percent', { percent })}
        </AppText>
      )}
      <ActivityIndicator aria-hidden color={colours.accent} />
    </View>
  );
}

type ExportButtonProps = { exporter: ReportExporter; subject: ReportSubject };

export const ExportButton = observer(function ExportButton({
  exporter,
  subject,
}: ExportButtonProps): ReactElement {
  const { t } = useTranslation();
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

  return exporter.progressRatio === null ? (
    <IconButton Icon={Share} label={t('report.export')} onPress={showFormatMenu} />
  ) : (
    <ExportProgress ratio={exporter.progressRatio} />
  );
});

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
  },
});
