import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TEXT_STYLES } from '../../components/AppText';
import { bindDraftField } from '../../components/bindDraftField';
import { TextField } from '../../components/TextField';
import type { TalkEditorStore } from '../../stores/editor/TalkEditorStore';
import { createThemedStyles } from '../../theme/createThemedStyles';

export const TitleField = observer(function TitleField({
  store: { draft, editedTalk },
}: {
  store: TalkEditorStore;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <TextField
      label={t('editor.title')}
      editable={editedTalk.isEditable}
      selectTextOnFocus
      maxFontSizeMultiplier={1.3}
      style={[TEXT_STYLES.title, styles.input]}
      {...bindDraftField(t, draft, 'title')}
    />
  );
});

const useStyles = createThemedStyles((colours) => ({
  input: { minHeight: 56, backgroundColor: colours.surface },
}));
