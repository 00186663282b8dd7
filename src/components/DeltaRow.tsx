import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDelta } from '../domain/time/formatDelta';
import { describeDelta } from '../i18n/describeDelta';
import { AppText } from './AppText';
import { SplitRow } from './SplitRow';

type DeltaRowProps = { label: string; detail: string; deltaSec: number | null };

export function DeltaRow({ label, detail, deltaSec }: DeltaRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SplitRow>
      <AppText>{label}</AppText>
      <SplitRow style={styles.figures}>
        <AppText variant="caption" colour="textSecondary">
          {detail}
        </AppText>
        {deltaSec !== null && (
          <AppText
            aria-label={describeDelta(t, deltaSec)}
            variant="captionStrong"
            colour={deltaSec > 0 ? 'danger' : 'text'}
          >
            {formatDelta(deltaSec)}
          </AppText>
        )}
      </SplitRow>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  figures: { maxWidth: '100%' },
});
