import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SplitRow } from '../../components/SplitRow';
import { formatDuration } from '../../domain/time/formatDuration';
import type { OutlinePreviewStore } from '../../stores/outline/OutlinePreviewStore';
import { SPACING } from '../../theme/metrics';

export const HeadingListHeader = observer(function HeadingListHeader({
  preview,
}: {
  preview: OutlinePreviewStore;
}): ReactElement {
  const { t } = useTranslation();
  const { sectionCount, untimedSectionCount, times } = preview;
  return (
    <>
      {untimedSectionCount > 0 && untimedSectionCount < sectionCount && (
        <Button
          variant="secondary"
          label={t('outline.preview.excludeUntimed', { untimedCount: untimedSectionCount })}
          onPress={() => preview.excludeUntimedHeadings()}
        />
      )}
      <SplitRow>
        <AppText role="heading" variant="captionStrong" colour="textSecondary">
          {t('outline.preview.summary', {
            count: sectionCount,
            total: formatDuration(times.totalSec),
          })}
        </AppText>
        <View style={styles.buttons}>
          <Button
            variant="text"
            label={t('outline.preview.includeAll')}
            onPress={() => preview.setAllIncluded(true)}
          />
          <Button
            variant="text"
            label={t('outline.preview.excludeAll')}
            onPress={() => preview.setAllIncluded(false)}
          />
        </View>
      </SplitRow>
    </>
  );
});

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: SPACING.lg },
});
