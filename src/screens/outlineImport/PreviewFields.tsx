import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DurationField } from '../../components/DurationField';
import { TextField } from '../../components/TextField';
import { MAX_TITLE_LENGTH } from '../../domain/talk/Talk';
import { formatDuration } from '../../domain/time/formatDuration';
import { describeFieldError } from '../../i18n/describeFieldError';
import type { OutlinePreviewStore } from '../../stores/outline/OutlinePreviewStore';

export const PreviewFields = observer(function PreviewFields({
  preview,
}: {
  preview: OutlinePreviewStore;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <TextField
        label={t('outline.preview.title')}
        placeholder={t('home.untitledTalk')}
        maxLength={MAX_TITLE_LENGTH}
        value={preview.title}
        onChangeText={(title) => preview.setTitle(title)}
      />
      <DurationField
        label={t('outline.preview.target')}
        placeholder={formatDuration(preview.times.targetSec)}
        hint={t('outline.preview.targetHint')}
        error={preview.targetError && describeFieldError(t, preview.targetError)}
        value={preview.targetText}
        onChangeText={(targetText) => preview.setTargetText(targetText)}
      />
    </Card>
  );
});
