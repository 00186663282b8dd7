import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DeltaRow } from '../../components/DeltaRow';
import type { TalkAverages } from '../../domain/results/getTalkAverages';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';

/** Extends from the centre: to the left edge at a `ratio` of −1, and to the right edge at 1. */
function DeviationBar({ ratio }: { ratio: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View
        style={[
          styles.bar,
          ratio > 0 ? styles.overBar : styles.underBar,
          { width: `${Math.abs(ratio) * 50}%` },
        ]}
      />
      <View style={styles.axis} />
    </View>
  );
}

export function TalkAveragesCard({ talkAverages }: { talkAverages: TalkAverages }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      <View>
        <AppText role="heading" variant="headline">
          {talkAverages.title}
        </AppText>
        <AppText variant="caption" colour="textSecondary">
          {t('history.sectionAverages')}
        </AppText>
      </View>
      {talkAverages.sections.map(({ sectionId, name, runCount, averageDeltaSec }) => (
        <View key={sectionId} accessible style={styles.row}>
          <DeltaRow
            label={name}
            detail={t('history.runCount', { count: runCount })}
            deltaSec={averageDeltaSec}
          />
          <DeviationBar ratio={averageDeltaSec / talkAverages.scaleSec} />
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colours) => ({
  row: { gap: SPACING.sm },
  track: {
    height: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colours.surfaceMuted,
  },
  bar: { position: 'absolute', height: '100%', borderRadius: RADIUS.pill },
  overBar: { left: '50%', backgroundColor: colours.danger },
  underBar: { right: '50%', backgroundColor: colours.accent },
  axis: { width: 2, height: 14, backgroundColor: colours.outline },
}));
