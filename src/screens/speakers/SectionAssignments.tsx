import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SpeakerField } from '../../components/SpeakerField';
import { updateById } from '../../domain/talk/updateById';
import type { EditedTalk } from '../../stores/editor/EditedTalk';

export const SectionAssignments = observer(function SectionAssignments({
  editedTalk,
}: {
  editedTalk: EditedTalk;
}): ReactElement {
  const { t } = useTranslation();
  const { sections, speakers } = editedTalk.talk;
  return (
    <Card>
      <AppText role="heading" variant="headline">
        {t('editor.speakers.assignments')}
      </AppText>
      {sections.map((section) => (
        <SpeakerField
          key={section.id}
          label={section.name}
          speakers={speakers}
          value={section.speakerId}
          onChange={(speakerId) =>
            editedTalk.updateTalk({ sections: updateById(sections, section.id, { speakerId }) })
          }
        />
      ))}
    </Card>
  );
});
