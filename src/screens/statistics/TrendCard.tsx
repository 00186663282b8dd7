import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Line, Rect, Svg } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SplitRow } from '../../components/SplitRow';
import { useStores } from '../../components/StoresContext';
import { getElement } from '../../domain/getElement';
import { getTrendLayout } from '../../domain/results/getTrendLayout';
import type { TrendPoint } from '../../domain/results/RunStatistics';
import { formatDelta } from '../../domain/time/formatDelta';
import { describeTrend } from '../../i18n/describeTrend';
import { useColours } from '../../theme/ColourSchemeContext';
import { SPACING } from '../../theme/metrics';

const PLOT_HEIGHT = 140;

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" colour="textSecondary" maxFontSizeMultiplier={1.2}>
      {text}
    </AppText>
  );
}

export const TrendCard = observer(function TrendCard({
  trend,
}: {
  trend: TrendPoint[];
}): ReactElement {
  const { t } = useTranslation();
  const colours = useColours();
  const { localeStore } = useStores();
  const { bars, targetY, maxDeltaSec, minDeltaSec } = getTrendLayout(trend);
  const formatPointDate = (index: number): string =>
    localeStore.formatDate(getElement(trend, index).startedAt);
  return (
    <Card>
      <AppText role="heading" variant="headline">
        {t('history.trend.title')}
      </AppText>
      <View aria-hidden style={styles.chart}>
        <View style={styles.plotRow}>
          <View style={styles.plot}>
            <Svg width="100%" height={PLOT_HEIGHT}>
              {bars.map(({ isOver, ...bar }) => (
                <Rect key={bar.x} {...bar} rx={2} fill={isOver ? colours.danger : colours.accent} />
              ))}
              <Line x1={0} x2="100%" y1={targetY} y2={targetY} stroke={colours.outline} />
            </Svg>
          </View>
          <View style={styles.valueAxis}>
            <AxisLabel text={formatDelta(maxDeltaSec)} />
            {minDeltaSec < maxDeltaSec && <AxisLabel text={formatDelta(minDeltaSec)} />}
          </View>
        </View>
        <SplitRow>
          <AxisLabel text={formatPointDate(0)} />
          <AxisLabel text={formatPointDate(trend.length - 1)} />
        </SplitRow>
        <AppText variant="caption" colour="textSecondary">
          {t('history.trend.legend')}
        </AppText>
      </View>
      <AppText>{describeTrend(t, trend)}</AppText>
    </Card>
  );
});

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm },
  plotRow: { flexDirection: 'row', gap: SPACING.sm },
  plot: { flex: 1 },
  valueAxis: { alignItems: 'flex-end', justifyContent: 'space-between' },
});
