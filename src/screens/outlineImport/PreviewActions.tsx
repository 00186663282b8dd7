import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useServices } from '../../components/ServicesContext';
import { useCreateTalk } from '../../navigation/useCreateTalk';
import type { OutlinePreviewStore } from '../../stores/outline/OutlinePreviewStore';

export const PreviewActions = observer(function PreviewActions({
  preview,
}: {
  preview: OutlinePreviewStore;
}): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const createTalk = useCreateTalk();
  return (
    <>
      {preview.sectionCount === 0 && <Banner message={t('outline.preview.noSections')} />}
      {preview.excessSectionCount > 0 && (
        <Banner
          message={t('outline.preview.tooManySections', {
            limit: preview.maxSectionCount,
            excessCount: preview.excessSectionCount,
          })}
        />
      )}
      <Button
        label={t('outline.preview.createTalk')}
        isDisabled={!preview.canCreateTalk}
        onPress={() => createTalk(preview.createTalkContent(t('home.untitledTalk'), createId))}
      />
    </>
  );
});
