import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { bindDraftField } from '../../components/bindDraftField';
import { ChoiceField } from '../../components/ChoiceField';
import { DurationField } from '../../components/DurationField';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { PRIORITIES } from '../../domain/talk/Talk';
import type { SectionEditor } from '../../stores/editor/SectionEditor';
import { FieldRow } from './FieldRow';

/** The fields of a section that both tiers have. */
export const SectionFields = observer(function SectionFields({
  editor,
}: {
  editor: SectionEditor;
}): ReactElement {
  const { t } = useTranslation();
  const { draft, section } = editor;
  const { isEditable } = editor.editedTalk;
  return (
    <>
      <TextField
        label={t('editor.section.name')}
        editable={isEditable}
        selectTextOnFocus
        {...bindDraftField(t, draft, 'name')}
      />
      <FieldRow>
        <DurationField
          label={t('editor.section.planned')}
          editable={isEditable}
          {...bindDraftField(t, draft, 'plannedSec')}
        />
        <DurationField
          label={t('editor.section.minimum')}
          editable={isEditable}
          {...bindDraftField(t, draft, 'minSec')}
        />
      </FieldRow>
      <ChoiceField
        label={t('editor.section.priority')}
        hint={t('editor.section.priorityHint')}
        options={PRIORITIES.map((priority) => ({
          value: priority,
          label: String(priority),
          accessibilityLabel: t('editor.section.priorityValue', { priority }),
        }))}
        value={section.priority}
        isDisabled={!isEditable}
        onChange={(priority) => editor.updateSection({ priority })}
      />
      <SwitchRow
        label={t('editor.section.fixed')}
        description={t('editor.section.fixedHint')}
        isChecked={section.fixed}
        isDisabled={!isEditable}
        onChange={(fixed) => editor.updateSection({ fixed })}
      />
    </>
  );
});
