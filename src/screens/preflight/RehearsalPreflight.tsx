import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { useDialogs } from '../../components/useDialogs';
import { getElement } from '../../domain/getElement';
import { createRunSetup } from '../../domain/run/RunSetup';
import { selectSections } from '../../domain/run/selectSections';
import type { Talk } from '../../domain/talk/Talk';
import { PreflightForm } from './PreflightForm';

export function RehearsalPreflight({ talk }: { talk: Talk }): ReactElement {
  const { t } = useTranslation();
  const { showMenu } = useDialogs();
  const [startIndex, setStartIndex] = useState(0);
  const [isSingleSection, setIsSingleSection] = useState(false);
  const sectionIds = talk.sections
    .slice(startIndex, isSingleSection ? startIndex + 1 : undefined)
    .map((section) => section.id);
  const setup = createRunSetup({
    ...selectSections(talk, sectionIds),
    talkId: talk.id,
    mode: 'practice',
  });

  function showSectionMenu(): void {
    const items = talk.sections.map((section, index) => ({
      label: `${index + 1}. ${section.name}`,
      onSelect: () => setStartIndex(index),
    }));
    showMenu(t('preflight.startSection'), items);
  }

  return (
    <PreflightForm setup={setup} isValid>
      {talk.sections.length > 1 && (
        <RowGroup note={setup.isPartial ? t('preflight.partialNote') : undefined}>
          <ListRow
            label={t('preflight.startSection')}
            value={getElement(talk.sections, startIndex).name}
            onPress={showSectionMenu}
          />
          <SwitchRow
            label={t('preflight.singleSection')}
            isChecked={isSingleSection}
            onChange={setIsSingleSection}
          />
        </RowGroup>
      )}
    </PreflightForm>
  );
}
