import { observer } from 'mobx-react-lite';
import { useRef, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { Card } from '../../components/Card';
import { useStores } from '../../components/StoresContext';
import type { SectionEditor } from '../../stores/editor/SectionEditor';
import type { TalkEditorStore } from '../../stores/editor/TalkEditorStore';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/metrics';
import { InactiveSectionDetails } from './InactiveSectionDetails';
import { SectionDetailFields } from './SectionDetailFields';
import { SectionFields } from './SectionFields';
import { SectionSummary } from './SectionSummary';
import { SectionToolbar } from './SectionToolbar';

const BORDER_WIDTH = 2;

type SectionCardProps = {
  store: TalkEditorStore;
  editor: SectionEditor;
  /** Receives the card's offset in the scroll content after it expands, or moves while expanded. */
  onScrollRequest: (offsetY: number) => void;
};

export const SectionCard = observer(function SectionCard({
  store,
  editor,
  onScrollRequest,
}: SectionCardProps): ReactElement {
  const styles = useStyles();
  const { entitlementStore } = useStores();
  const lastExpandedIndex = useRef<number | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const expandedIndex = editor.isExpanded ? editor.index : null;
    if (expandedIndex !== null && expandedIndex !== lastExpandedIndex.current) {
      onScrollRequest(nativeEvent.layout.y);
    }
    lastExpandedIndex.current = expandedIndex;
  }

  return (
    <Card onLayout={handleLayout} style={[styles.card, editor.isExpanded && styles.expandedCard]}>
      <SectionSummary editor={editor} onPress={() => store.toggleSection(editor.id)} />
      {editor.isExpanded && (
        <View style={styles.fields}>
          {editor.editedTalk.isEditable && <SectionToolbar editor={editor} />}
          <SectionFields editor={editor} />
          {entitlementStore.hasFeature('sectionDetails') ? (
            <SectionDetailFields editor={editor} />
          ) : (
            <InactiveSectionDetails editor={editor} />
          )}
        </View>
      )}
    </Card>
  );
});

const useStyles = createThemedStyles((colours) => ({
  card: {
    gap: 0,
    paddingVertical: 0,
    paddingHorizontal: SPACING.lg - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colours.surface,
  },
  expandedCard: { borderColor: colours.accent },
  fields: { gap: SPACING.md, paddingBottom: SPACING.md },
}));
