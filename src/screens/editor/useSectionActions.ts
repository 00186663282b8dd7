import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { IconComponent } from '../../components/IconComponent';
import { useRemovalConfirmation } from '../../components/useRemovalConfirmation';
import type { SectionEditor } from '../../stores/editor/SectionEditor';

type SectionAction = {
  name: 'moveUp' | 'moveDown' | 'remove';
  Icon: IconComponent;
  isEnabled: boolean;
  onSelect: () => void;
};

/** The actions that a section offers as buttons and to the screen reader. Call it in an observer. */
export function useSectionActions(editor: SectionEditor): SectionAction[] {
  const { t } = useTranslation();
  const confirmRemoval = useRemovalConfirmation();
  const { index, sectionCount } = editor;
  const { name } = editor.section;

  function moveSection(offset: number): void {
    editor.moveSection(offset);
    AccessibilityInfo.announceForAccessibility(
      t('editor.section.moved', { name, position: editor.index + 1, total: sectionCount }),
    );
  }

  async function removeSection(): Promise<void> {
    if (await confirmRemoval(name, t('editor.section.removeMessage'))) editor.removeSection();
  }

  if (!editor.editedTalk.isEditable) return [];
  return [
    { name: 'moveUp', Icon: ArrowUp, isEnabled: index > 0, onSelect: () => moveSection(-1) },
    {
      name: 'moveDown',
      Icon: ArrowDown,
      isEnabled: index < sectionCount - 1,
      onSelect: () => moveSection(1),
    },
    {
      name: 'remove',
      Icon: Trash,
      isEnabled: sectionCount > 1,
      onSelect: () => void removeSection(),
    },
  ];
}
