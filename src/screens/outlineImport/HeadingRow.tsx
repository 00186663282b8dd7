import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import { getElement } from '../../domain/getElement';
import { formatDuration } from '../../domain/time/formatDuration';
import type { OutlinePreviewStore } from '../../stores/outline/OutlinePreviewStore';

type HeadingRowProps = { preview: OutlinePreviewStore; headingIndex: number };

export const HeadingRow = observer(function HeadingRow({
  preview,
  headingIndex,
}: HeadingRowProps): ReactElement {
  const { t } = useTranslation();
  const { name, durationSec, isIncluded } = getElement(preview.headings, headingIndex);
  const displayedSec = isIncluded
    ? getElement(preview.times.plannedSecs, headingIndex)
    : durationSec;
  return (
    <Card style={styles.card}>
      <SwitchRow
        label={name}
        labelColour={isIncluded ? 'text' : 'textSecondary'}
        value={displayedSec === null ? undefined : formatDuration(displayedSec)}
        description={durationSec === null ? t('outline.preview.untimed') : undefined}
        isChecked={isIncluded}
        onChange={(isChecked) => preview.setHeadingIncluded(headingIndex, isChecked)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
