import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { IconComponent } from '../../components/IconComponent';
import { useDialogs } from '../../components/useDialogs';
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
  const { showConfirmation } = useDialogs();
  const { index, sectionCount } = editor;
  const { name } = editor.section;

  function moveSection(offset: number): void {
    editor.moveSection(offset);
    AccessibilityInfo.announceForAccessibility(
      t('editor.section.moved', { name, position: editor.index + 1, total: sectionCount }),
    );
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('editor.removeTitle', { name }),
      message: t('editor.section.removeMessage'),
      confirmLabel: t('editor.remove'),
      isDestructive: true,
    });
    if (isConfirmed) editor.removeSection();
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
      onSelect: () => void confirmRemoval(),
    },
  ];
}
