import { observer } from 'mobx-react-lite';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../domain/time/formatDuration';
import { joinDetails } from '../../i18n/joinDetails';
import type { RunFigures } from '../../stores/run/RunFigures';
import { RADIUS, SPACING } from '../../theme/metrics';
import { RunText } from './RunText';
import { ZonePaletteContext } from './ZonePaletteContext';

export const HandoffNotice = observer(function HandoffNotice({
  figures,
}: {
  figures: RunFigures;
}): ReactElement | null {
  const { t } = useTranslation();
  const { foreground } = use(ZonePaletteContext);
  if (!figures.handoffSection?.speaker) return null;

  const { speaker, slideFrom } = figures.handoffSection;
  const remainingSec = figures.sectionRemainingSec;
  const handoff =
    remainingSec > 0
      ? t('run.handoff.soon', { speaker, duration: formatDuration(remainingSec) })
      : t('run.handoff.now', { speaker });
  return (
    <View style={[styles.notice, { borderColor: foreground }]}>
      <RunText>
        {joinDetails([handoff, slideFrom !== null && t('common.slide', { slide: slideFrom })])}
      </RunText>
    </View>
  );
});

const styles = StyleSheet.create({
  notice: { padding: SPACING.md - 2, borderWidth: 2, borderRadius: RADIUS.card },
});
