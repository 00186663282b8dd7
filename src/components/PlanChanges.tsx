import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getElement } from '../domain/getElement';
import type { Section } from '../domain/talk/Talk';
import { formatDuration } from '../domain/time/formatDuration';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { SplitRow } from './SplitRow';

type PlanChangesProps = { oldSections: readonly Section[]; newSections: readonly Section[] };

/** Each section's old and new planned time. Both lists hold the same sections in the same order. */
export function PlanChanges({ oldSections, newSections }: PlanChangesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {oldSections.map(({ id, name, plannedSec }, index) => {
        const from = formatDuration(plannedSec);
        const to = formatDuration(getElement(newSections, index).plannedSec);
        const isChanged = from !== to;
        return (
          <SplitRow
            key={id}
            accessible
            aria-label={t(isChanged ? 'common.timeChanged' : 'common.timeUnchanged', {
              name,
              from,
              to,
            })}
          >
            <AppText>{name}</AppText>
            <AppText
              variant={isChanged ? 'bodyStrong' : 'body'}
              colour={isChanged ? 'text' : 'textSecondary'}
            >
              {`${from} → ${to}`}
            </AppText>
          </SplitRow>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
});
