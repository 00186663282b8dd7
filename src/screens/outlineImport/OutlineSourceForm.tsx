import FileText from 'lucide-react-native/icons/file-text';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { MAX_OUTLINE_KB } from '../../domain/outline/Outline';
import type { OutlineImportStore } from '../../stores/outline/OutlineImportStore';

/** The field scrolls internally, so that it fits above the keyboard with text of any length. */
const FIELD_HEIGHT_RATIO = 0.34;

export const OutlineSourceForm = observer(function OutlineSourceForm({
  store,
}: {
  store: OutlineImportStore;
}): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();

  function showPreview(): void {
    Keyboard.dismiss();
    store.previewPastedText();
  }

  return (
    <Screen
      footer={
        <>
          {store.failure && (
            <Banner
              tone="danger"
              message={t(`outline.failures.${store.failure}`, { limit: MAX_OUTLINE_KB })}
            />
          )}
          <Button
            label={t('outline.source.showPreview')}
            isDisabled={store.isReadingFile}
            onPress={showPreview}
          />
        </>
      }
    >
      <Card>
        <TextField
          multiline
          autoCorrect={false}
          label={t('outline.source.label')}
          placeholder={t('outline.source.example')}
          hint={t('outline.source.hint')}
          value={store.pastedText}
          onChangeText={(text) => store.setPastedText(text)}
          style={{ height: height * FIELD_HEIGHT_RATIO }}
        />
      </Card>
      <Button
        variant="secondary"
        Icon={FileText}
        label={t('outline.source.chooseFile')}
        isBusy={store.isReadingFile}
        onPress={() => void store.previewPickedFile()}
      />
      <AppText variant="caption" colour="textSecondary" style={styles.fileHint}>
        {t('outline.source.fileHint', { limit: MAX_OUTLINE_KB })}
      </AppText>
    </Screen>
  );
});

const styles = StyleSheet.create({
  fileHint: { textAlign: 'center' },
});
