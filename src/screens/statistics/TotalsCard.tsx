import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { RunTotals } from '../../domain/results/RunStatistics';
import { formatDelta } from '../../domain/time/formatDelta';
import { describeOnTimeRate } from '../../i18n/describeOnTimeRate';
import { SPACING } from '../../theme/metrics';

type FigureProps = { label: string; value: string; detail: string };

function Figure({ label, value, detail }: FigureProps): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="captionStrong">{label}</AppText>
      <AppText variant="title">{value}</AppText>
      <AppText variant="caption" colour="textSecondary">
        {detail}
      </AppText>
    </View>
  );
}

export function TotalsCard({ totals }: { totals: RunTotals }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.figures}>
        <Figure label={t('history.onTime.label')} {...describeOnTimeRate(t, totals)} />
        {totals.averageDeltaSec !== null && (
          <Figure
            label={t('history.average.label')}
            value={formatDelta(totals.averageDeltaSec)}
            detail={t('history.average.detail', { count: totals.runCount })}
          />
        )}
      </View>
      <AppText variant="caption" colour="textSecondary">
        {t('history.totalsNote')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  figure: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
