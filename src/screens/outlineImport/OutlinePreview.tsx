import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { ListScreen } from '../../components/ListScreen';
import type { OutlinePreviewStore } from '../../stores/outline/OutlinePreviewStore';
import { HeadingListHeader } from './HeadingListHeader';
import { HeadingRow } from './HeadingRow';
import { PreviewActions } from './PreviewActions';
import { PreviewFields } from './PreviewFields';

export const OutlinePreview = observer(function OutlinePreview({
  preview,
}: {
  preview: OutlinePreviewStore;
}): ReactElement {
  // The Create button appears at the position of the Preview button.
  return (
    <DoubleTapGuard contentKey="preview">
      <ListScreen
        data={preview.headings}
        renderItem={({ index }) => <HeadingRow preview={preview} headingIndex={index} />}
        beforeItems={
          <>
            <PreviewFields preview={preview} />
            <HeadingListHeader preview={preview} />
          </>
        }
        footer={<PreviewActions preview={preview} />}
      />
    </DoubleTapGuard>
  );
});
