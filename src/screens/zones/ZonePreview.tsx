import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SplitRow } from '../../components/SplitRow';
import { ZoneShape } from '../../components/ZoneShape';
import type { RunZone } from '../../domain/run/RunPlan';
import { formatDuration } from '../../domain/time/formatDuration';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { getZonePalette } from '../../theme/getZonePalette';
import { RADIUS, SPACING } from '../../theme/metrics';

/** The countdown as it looks when a zone starts. */
export function ZonePreview({
  colour,
  level,
  remainingSec,
}: Omit<RunZone, 'hapticPattern'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { background, foreground } = getZonePalette(colour);
  const status = t(`run.zones.${level}`);
  const duration = formatDuration(remainingSec);
  return (
    <SplitRow
      accessible
      role="img"
      aria-label={t('editor.zones.preview', { status, duration })}
      style={[styles.preview, { backgroundColor: background }]}
    >
      <View style={styles.status}>
        <ZoneShape status={level} colour={foreground} />
        <AppText variant="bodyStrong" style={[styles.statusText, { color: foreground }]}>
          {status}
        </AppText>
      </View>
      <AppText variant="display" style={{ color: foreground }}>
        {duration}
      </AppText>
    </SplitRow>
  );
}

const useStyles = createThemedStyles((colours) => ({
  preview: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colours.separator,
    borderRadius: RADIUS.control,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
  statusText: { flexShrink: 1 },
}));
