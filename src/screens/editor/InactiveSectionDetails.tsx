import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ProBadge } from '../../components/ProBadge';
import { describeSectionDetails } from '../../i18n/describeSectionDetails';
import { useAppNavigation } from '../../navigation/routes';
import type { SectionEditor } from '../../stores/editor/SectionEditor';

/** Replaces `SectionDetailFields` without Pro, and shows the values that the section keeps. */
export const InactiveSectionDetails = observer(function InactiveSectionDetails({
  editor: { section, speaker },
}: {
  editor: SectionEditor;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const details = describeSectionDetails(t, { ...section, speaker: speaker?.name ?? null });
  const inactiveValues = [details, section.cue].filter(Boolean);
  return (
    <ListRow
      label={t('editor.section.details')}
      description={
        inactiveValues.length > 0
          ? [...inactiveValues, t('editor.keptForPro')].join('\n')
          : undefined
      }
      onPress={() => navigation.navigate('Upgrade', { reason: 'sectionDetails' })}
    >
      <ProBadge feature="sectionDetails" />
    </ListRow>
  );
});
