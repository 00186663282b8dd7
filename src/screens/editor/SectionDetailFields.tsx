import UserPlus from 'lucide-react-native/icons/user-plus';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { bindDraftField } from '../../components/bindDraftField';
import { Button } from '../../components/Button';
import { SpeakerField } from '../../components/SpeakerField';
import { TextField } from '../../components/TextField';
import { MAX_CUE_LENGTH } from '../../domain/talk/Talk';
import { useAppNavigation } from '../../navigation/routes';
import type { SectionEditor } from '../../stores/editor/SectionEditor';
import { FieldRow } from './FieldRow';

const SLIDE_FIELDS = ['slideFrom', 'slideTo'] as const;

/** The Pro fields of a section: speaker, slide range and cue card. */
export const SectionDetailFields = observer(function SectionDetailFields({
  editor,
}: {
  editor: SectionEditor;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { draft, overlappingSection, speakers } = editor;
  const { isEditable, talkId } = editor.editedTalk;
  const cueField = bindDraftField(t, draft, 'cue');
  return (
    <>
      {speakers.length > 0 ? (
        <SpeakerField
          label={t('editor.section.speaker')}
          speakers={speakers}
          value={editor.section.speakerId}
          isDisabled={!isEditable}
          onChange={(speakerId) => editor.updateSection({ speakerId })}
        />
      ) : (
        <Button
          variant="text"
          Icon={UserPlus}
          label={t('editor.speakers.setUp')}
          isDisabled={!isEditable}
          onPress={() => navigation.navigate('Speakers', { talkId })}
        />
      )}
      <FieldRow>
        {SLIDE_FIELDS.map((field) => (
          <TextField
            key={field}
            label={t(`editor.section.${field}`)}
            keyboardType="number-pad"
            selectTextOnFocus
            editable={isEditable}
            {...bindDraftField(t, draft, field)}
          />
        ))}
      </FieldRow>
      {overlappingSection && (
        <Banner message={t('editor.section.slideOverlap', { name: overlappingSection.name })} />
      )}
      <TextField
        label={t('editor.section.cue')}
        hint={t('editor.section.cueLength', {
          length: cueField.value.trim().length,
          limit: MAX_CUE_LENGTH,
        })}
        multiline
        scrollEnabled={false}
        editable={isEditable}
        {...cueField}
      />
    </>
  );
});
