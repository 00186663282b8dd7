import { observer } from 'mobx-react-lite';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeSectionDetails } from '../../i18n/describeSectionDetails';
import type { RunFigures } from '../../stores/run/RunFigures';
import { RADIUS, SPACING } from '../../theme/metrics';
import { RunText } from './RunText';
import { ZonePaletteContext } from './ZonePaletteContext';

const MAX_LARGE_CUE_LENGTH = 100;

type SectionDetailsProps = { figures: RunFigures; isCompact?: boolean };

/** The current section's speaker, slides and cue card. */
export const SectionDetails = observer(function SectionDetails({
  figures: { section },
  isCompact = false,
}: SectionDetailsProps): ReactElement {
  const { t } = useTranslation();
  const palette = use(ZonePaletteContext);
  const details = describeSectionDetails(t, section);
  const cue = section.cue ?? '';
  return (
    <>
      {details !== '' && <RunText size="small">{details}</RunText>}
      {cue !== '' && (
        <View style={[styles.cueCard, { backgroundColor: palette.panel }]}>
          <RunText size={isCompact || cue.length > MAX_LARGE_CUE_LENGTH ? 'small' : 'large'}>
            {cue}
          </RunText>
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  cueCard: { padding: SPACING.md, borderRadius: RADIUS.card },
});
