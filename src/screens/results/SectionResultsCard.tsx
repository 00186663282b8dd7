import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DeltaRow } from '../../components/DeltaRow';
import { getLongestSectionSec } from '../../domain/results/getLongestSectionSec';
import type { SectionResult } from '../../domain/results/getRunResult';
import { isSectionPresented } from '../../domain/results/isSectionPresented';
import { formatDuration } from '../../domain/time/formatDuration';
import { describeSectionRemarks } from '../../i18n/describeSectionRemarks';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';

type SectionResultRowProps = { result: SectionResult; maxSec: number };

function SectionResultRow({ result, maxSec }: SectionResultRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { section, status, actualSec, deltaSec } = result;
  const times = { actual: formatDuration(actualSec), planned: formatDuration(section.plannedSec) };
  const remarks = describeSectionRemarks(t, result);
  const getWidthStyle = (durationSec: number): ViewStyle => ({
    width: `${(100 * durationSec) / maxSec}%`,
  });
  return (
    <View accessible style={styles.row}>
      <DeltaRow
        label={section.name}
        detail={t(status === 'notReached' ? 'results.planned' : 'results.actualOfPlanned', times)}
        deltaSec={isSectionPresented(result) ? deltaSec : null}
      />
      {remarks !== '' && (
        <AppText variant="caption" colour="textSecondary">
          {remarks}
        </AppText>
      )}
      <View style={[styles.bar, getWidthStyle(section.plannedSec)]} />
      <View
        style={[
          styles.bar,
          deltaSec > 0 ? styles.overrunBar : styles.actualBar,
          getWidthStyle(actualSec),
        ]}
      />
    </View>
  );
}

export function SectionResultsCard({ sections }: { sections: SectionResult[] }): ReactElement {
  const { t } = useTranslation();
  const maxSec = getLongestSectionSec(sections);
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
