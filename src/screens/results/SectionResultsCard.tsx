import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SplitRow } from '../../components/SplitRow';
import type { SectionResult } from '../../domain/results/getRunResult';
import { formatDelta } from '../../domain/time/formatDelta';
import { formatDuration } from '../../domain/time/formatDuration';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';

type SectionResultRowProps = { result: SectionResult; maxSec: number };

function SectionResultRow({ result, maxSec }: SectionResultRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { section, status, actualSec, deltaSec } = result;
  const planned = formatDuration(section.plannedSec);
  return (
    <View accessible style={styles.row}>
      <SplitRow>
        <AppText>{section.name}</AppText>
        {status === 'notReached' || status === 'skipped' ? (
          <AppText variant="caption" colour="textSecondary">
            {t(`results.${status}`)}
          </AppText>
        ) : (
          <SplitRow>
            <AppText variant="caption" colour="textSecondary">
              {t('results.actualOfPlanned', { actual: formatDuration(actualSec), planned })}
            </AppText>
            <AppText variant="captionStrong" colour={deltaSec > 0 ? 'danger' : 'text'}>
              {formatDelta(deltaSec)}
            </AppText>
          </SplitRow>
        )}
      </SplitRow>
      <View style={[styles.bar, { width: `${(section.plannedSec / maxSec) * 100}%` }]} />
      <View
        style={[
          styles.bar,
          deltaSec > 0 ? styles.overrunBar : styles.actualBar,
          { width: `${(actualSec / maxSec) * 100}%` },
        ]}
      />
    </View>
  );
}

export function SectionResultsCard({ sections }: { sections: SectionResult[] }): ReactElement {
  const { t } = useTranslation();
  const maxSec = Math.max(...sections.flatMap((row) => [row.section.plannedSec, row.actualSec]));
  return (
    <Card>
      <AppText variant="caption" colour="textSecondary">
        {t('results.legend')}
      </AppText>
      {sections.map((result) => (
        <SectionResultRow key={result.section.id} result={result} maxSec={maxSec} />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colours) => ({
  row: { gap: SPACING.xs },
  bar: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colours.plannedBar },
  actualBar: { backgroundColor: colours.accent },
  overrunBar: { backgroundColor: colours.danger },
}));
