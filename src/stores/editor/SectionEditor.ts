import { action, computed, makeObservable, observable } from 'mobx';
import { findSlideOverlap } from '../../domain/talk/findSlideOverlap';
import { moveSection, removeSection } from '../../domain/talk/sectionEdits';
import {
  formatSectionForm,
  getSectionFormValues,
  validateSectionForm,
  type SectionFormValues,
} from '../../domain/talk/sectionForm';
import type { Section, Speaker } from '../../domain/talk/Talk';
import { updateById } from '../../domain/talk/updateById';
import type { EditedTalk } from './EditedTalk';
import { FormDraft } from './FormDraft';

/** The state of one section's card. Its computed values ignore edits of other sections. */
export class SectionEditor {
  readonly id: string;
  readonly draft: FormDraft<SectionFormValues>;
  isExpanded = false;

  constructor(
    readonly editedTalk: EditedTalk,
    private readonly initialSection: Section,
  ) {
    this.id = initialSection.id;
    this.draft = new FormDraft({
      getValues: () => getSectionFormValues(this.section),
      saveValues: (values) => this.updateSection(values),
      formatValues: formatSectionForm,
      validateTexts: validateSectionForm,
    });
    makeObservable(this, {
      isExpanded: observable,
      index: computed,
      sectionCount: computed,
      section: computed,
      speakers: computed,
      isProtected: computed,
      overlappingSection: computed,
      hasSlideOverlap: computed,
      setExpanded: action,
    });
  }

  get index(): number {
    return this.editedTalk.talk.sections.findIndex(({ id }) => id === this.id);
  }

  get sectionCount(): number {
    return this.editedTalk.talk.sections.length;
  }

  /** Is `initialSection` between the section's removal and the unmounting of its card. */
  get section(): Section {
    return this.editedTalk.talk.sections[this.index] ?? this.initialSection;
  }

  get speakers(): Speaker[] {
    return this.editedTalk.talk.speakers;
  }

  get speaker(): Speaker | undefined {
    return this.speakers.find(({ id }) => id === this.section.speakerId);
  }

  get isProtected(): boolean {
    return this.editedTalk.talk.protectedEndingSectionId === this.id;
  }

  get overlappingSection(): Section | undefined {
    return findSlideOverlap(this.editedTalk.talk.sections, this.section);
  }

  get hasSlideOverlap(): boolean {
    return this.overlappingSection !== undefined;
  }

  /** Collapsing unmounts the fields without a blur event, so it commits their texts. */
  setExpanded(isExpanded: boolean): void {
    if (this.isExpanded) this.draft.commitTexts();
    this.isExpanded = isExpanded;
  }

  updateSection(changes: Partial<Section>): void {
    const { sections } = this.editedTalk.talk;
    this.editedTalk.updateTalk({ sections: updateById(sections, this.id, changes) });
  }

  moveSection(offset: number): void {
    this.editedTalk.updateTalk(moveSection(this.editedTalk.talk, this.id, offset));
  }

  removeSection(): void {
    this.editedTalk.updateTalk(removeSection(this.editedTalk.talk, this.id));
  }
}
