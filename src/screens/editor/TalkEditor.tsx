import { observer } from 'mobx-react-lite';
import { useCallback, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useServices } from '../../components/ServicesContext';
import { useStores } from '../../components/StoresContext';
import { useAppNavigation } from '../../navigation/routes';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useTierGate } from '../../navigation/useTierGate';
import type { EditedTalk } from '../../stores/editor/EditedTalk';
import { TalkEditorStore } from '../../stores/editor/TalkEditorStore';
import { useReducedMotion } from '../../theme/useReducedMotion';
import { AddSectionButton } from './AddSectionButton';
import { ReadOnlyBanner } from './ReadOnlyBanner';
import { RunButtons } from './RunButtons';
import { SectionCard } from './SectionCard';
import { TalkMenuButton } from './TalkMenuButton';
import { TalkOptions } from './TalkOptions';
import { TargetCard } from './TargetCard';
import { TitleField } from './TitleField';
import { useFinishEditing } from './useFinishEditing';

/** Keeps the previous section's card visible above an expanded one. */
const SCROLL_MARGIN = 88;

export const TalkEditor = observer(function TalkEditor({
  editedTalk,
}: {
  editedTalk: EditedTalk;
}): ReactElement {
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const { entitlementStore } = useStores();
  const { ensureFeature } = useTierGate();
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const [store] = useState(() => new TalkEditorStore(editedTalk, entitlementStore, createId));
  const finishEditing = useFinishEditing(store);
  const { talkId, isEditable } = editedTalk;
  const { sectionEditors } = store;
  useDiscardGuard(store.hasErrors);

  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => <TalkMenuButton store={store} /> });
  }, [navigation, store]);

  // A stable identity keeps the section cards from re-rendering with this component.
  const scrollToCard = useCallback(
    (offsetY: number) =>
      scrollView.current?.scrollTo({ y: offsetY - SCROLL_MARGIN, animated: !isMotionReduced }),
    [isMotionReduced],
  );

  function openSmartFit(): void {
    if (!ensureFeature('smartFit')) return;
    void finishEditing(() => navigation.navigate('SmartFit', { talkId }));
  }

  return (
    <ScreenFrame
      footer={<RunButtons store={store} />}
      renderScrollView={(scrollProps, inlineFooter) => (
        <ScrollView ref={scrollView} {...scrollProps}>
          {!isEditable && <ReadOnlyBanner editedTalk={editedTalk} />}
          <TitleField store={store} />
          <TargetCard store={store} onOpenSmartFit={openSmartFit} />
          {sectionEditors.map((editor) => (
            <SectionCard
              key={editor.id}
              store={store}
              editor={editor}
              onScrollRequest={scrollToCard}
            />
          ))}
          {isEditable && <AddSectionButton store={store} />}
          <TalkOptions store={store} />
          {inlineFooter}
        </ScrollView>
      )}
    />
  );
});
