import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DeltaRow } from '../../components/DeltaRow';
import { ProBadge } from '../../components/ProBadge';
import { SplitRow } from '../../components/SplitRow';
import type { SectionResult } from '../../domain/results/getRunResult';
import { getSpeakerTotals } from '../../domain/results/getSpeakerTotals';
import { formatDuration } from '../../domain/time/formatDuration';

export function SpeakerTotalsCard({
  sections,
}: {
  sections: SectionResult[];
}): ReactElement | null {
  const { t } = useTranslation();
  const speakerTotals = getSpeakerTotals(sections);
  if (speakerTotals.length === 0) return null;
  return (
    <Card>
      <SplitRow>
        <AppText role="heading" variant="headline">
          {t('common.screenTitles.Speakers')}
        </AppText>
        <ProBadge feature="sectionDetails" />
      </SplitRow>
      {speakerTotals.map((total) => (
        <View key={total.speaker} accessible>
          <DeltaRow
            label={total.speaker}
            detail={t('results.actualOfPlanned', {
              actual: formatDuration(total.actualSec),
              planned: formatDuration(total.plannedSec),
            })}
            deltaSec={total.actualSec - total.plannedSec}
          />
          <AppText variant="caption" colour="textSecondary">
            {total.isMeasured ? t('results.speakerShare', total) : t('results.partlyMeasured')}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
