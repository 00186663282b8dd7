import { action, compareShallow, computed, computedStruct, makeObservable } from 'mobx';
import { canAddSection } from '../../domain/entitlement/tierRules';
import { getSectionsForTarget } from '../../domain/talk/getSectionsForTarget';
import { getUnusedName, type NameFormatter } from '../../domain/talk/getUnusedName';
import { appendSection } from '../../domain/talk/sectionEdits';
import type { Section, Talk } from '../../domain/talk/Talk';
import { formatTalkForm, validateTalkForm, type TalkFormValues } from '../../domain/talk/talkForm';
import type { EntitlementStore } from '../EntitlementStore';
import type { EditedTalk } from './EditedTalk';
import { FormDraft } from './FormDraft';
import { SectionEditor } from './SectionEditor';

/** The state of the talk editor: the typed text of its fields, and its section cards. */
export class TalkEditorStore {
  readonly draft: FormDraft<TalkFormValues>;

  private readonly sectionEditorsById = new Map<string, SectionEditor>();

  constructor(
    readonly editedTalk: EditedTalk,
    private readonly entitlementStore: EntitlementStore,
    private readonly createId: () => string,
  ) {
    this.draft = new FormDraft({
      getValues: () => ({ title: editedTalk.talk.title, targetSec: editedTalk.talk.targetSec }),
      saveValues: (values) =>
        editedTalk.updateTalk({
          ...values,
          sections: getSectionsForTarget(editedTalk.talk, values.targetSec),
        }),
      formatValues: formatTalkForm,
      validateTexts: validateTalkForm,
    });
    makeObservable(this, {
      sectionEditors: computed({ equals: compareShallow }),
      plan: computedStruct,
      options: computedStruct,
      hasErrors: computed,
      canAddSection: computed,
      toggleSection: action,
      addSection: action,
      discardTexts: action,
    });
  }

  get sectionEditors(): SectionEditor[] {
    return this.editedTalk.talk.sections.map((section) => this.getSectionEditor(section));
  }

  /** The times alone, so that typing a name or a cue re-renders nothing that reads them. */
  get plan(): { targetSec: number; sections: Pick<Section, 'id' | 'plannedSec'>[] } {
    const { targetSec, sections } = this.editedTalk.talk;
    return { targetSec, sections: sections.map(({ id, plannedSec }) => ({ id, plannedSec })) };
  }

  /** The fields that no keystroke in the editor changes. */
  get options(): Pick<Talk, 'protectedEndingSectionId' | 'autoAdvance' | 'zones' | 'speakers'> {
    const { protectedEndingSectionId, autoAdvance, zones, speakers } = this.editedTalk.talk;
    return { protectedEndingSectionId, autoAdvance, zones, speakers };
  }

  get hasErrors(): boolean {
    return this.draft.hasErrors || this.sectionEditors.some(({ draft }) => draft.hasErrors);
  }

  get canAddSection(): boolean {
    const { isEditable, talk } = this.editedTalk;
    return isEditable && canAddSection(this.entitlementStore.tier, talk.sections.length);
  }

  /** At most one section is expanded. */
  toggleSection(sectionId: string): void {
    for (const editor of this.sectionEditors) {
      editor.setExpanded(editor.id === sectionId && !editor.isExpanded);
    }
  }

  addSection(formatName: NameFormatter): void {
    if (!this.canAddSection) return;
    const { talk } = this.editedTalk;
    const sectionId = this.createId();
    const name = getUnusedName(talk.sections, formatName);
    this.editedTalk.updateTalk(appendSection(talk, sectionId, name));
    this.toggleSection(sectionId);
  }

  discardTexts(): void {
    this.draft.discardTexts();
    for (const { draft } of this.sectionEditors) draft.discardTexts();
  }

  private getSectionEditor(section: Section): SectionEditor {
    const editor =
      this.sectionEditorsById.get(section.id) ?? new SectionEditor(this.editedTalk, section);
    this.sectionEditorsById.set(section.id, editor);
    return editor;
  }
}
