import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ProBadge } from '../../components/ProBadge';
import { RowGroup } from '../../components/RowGroup';
import { useStores } from '../../components/StoresContext';
import { SwitchRow } from '../../components/SwitchRow';
import { setEndingProtected } from '../../domain/talk/sectionEdits';
import { useAppNavigation } from '../../navigation/routes';
import { useTierGate } from '../../navigation/useTierGate';
import type { TalkEditorStore } from '../../stores/editor/TalkEditorStore';
import { SpeakerTotals } from './SpeakerTotals';

/** The settings of the whole talk, and the links to its speakers and zones. */
export const TalkOptions = observer(function TalkOptions({
  store: { editedTalk, options },
}: {
  store: TalkEditorStore;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { ensureFeature } = useTierGate();
  const { entitlementStore } = useStores();
  const { talkId, isEditable, hasDefaultZones } = editedTalk;
  const hasSpeakers = options.speakers.length > 0;
  const hasInactiveSpeakers = hasSpeakers && !entitlementStore.hasFeature('sectionDetails');
  const hasInactiveZones = !hasDefaultZones && !entitlementStore.hasFeature('customZones');

  function openZones(): void {
    if (ensureFeature('customZones')) navigation.navigate('Zones', { talkId });
  }

  function openSpeakers(): void {
    if (ensureFeature('sectionDetails')) navigation.navigate('Speakers', { talkId });
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          label={t('editor.protectedEnding.label')}
          description={t('editor.protectedEnding.description')}
          isChecked={options.protectedEndingSectionId !== null}
          isDisabled={!isEditable}
          onChange={(isProtected) =>
            editedTalk.updateTalk(setEndingProtected(editedTalk.talk.sections, isProtected))
          }
        />
        <SwitchRow
          label={t('editor.autoAdvance.label')}
          description={t('editor.autoAdvance.description')}
          isChecked={options.autoAdvance}
          isDisabled={!isEditable}
          onChange={(autoAdvance) => editedTalk.updateTalk({ autoAdvance })}
        />
        <ListRow
          label={t('common.screenTitles.Zones')}
          value={t('editor.zones.warningCount', { count: options.zones.length - 1 })}
          description={hasInactiveZones ? t('editor.keptForPro') : undefined}
          isDisabled={!isEditable}
          onPress={openZones}
        >
          <ProBadge feature="customZones" />
        </ListRow>
      </RowGroup>
      <RowGroup>
        <ListRow
          label={t('common.screenTitles.Speakers')}
          description={hasInactiveSpeakers ? t('editor.keptForPro') : undefined}
          isDisabled={!isEditable}
          onPress={openSpeakers}
        >
          <ProBadge feature="sectionDetails" />
        </ListRow>
        {hasSpeakers && <SpeakerTotals editedTalk={editedTalk} />}
      </RowGroup>
    </>
  );
});
