import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { TEXT_STYLES } from '../../components/AppText';
import { bindDraftField } from '../../components/bindDraftField';
import { TextField } from '../../components/TextField';
import type { TalkEditorStore } from '../../stores/editor/TalkEditorStore';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';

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
      // Android would select the text again when it wraps onto a new line.
      selectTextOnFocus={Platform.OS !== 'android'}
      multiline
      scrollEnabled={false}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      maxFontSizeMultiplier={1.5}
      style={[TEXT_STYLES.title, styles.input]}
      {...bindDraftField(t, draft, 'title')}
    />
  );
});

const useStyles = createThemedStyles((colours) => ({
  input: { minHeight: MIN_TOUCH_SIZE, fontSize: 22, backgroundColor: colours.surface },
}));
