import { action, computed, makeObservable, observable, observableRef } from 'mobx';
import { createTalkFromOutline } from '../../domain/outline/createTalkFromOutline';
import type { Outline, OutlineHeading } from '../../domain/outline/Outline';
import { planOutlineTimes, type OutlineTimes } from '../../domain/outline/planOutlineTimes';
import type { TalkContent } from '../../domain/talk/createTalkContent';
import type { FieldError } from '../../domain/talk/FieldResult';
import { validateDuration } from '../../domain/talk/validateDuration';
import { formatDuration } from '../../domain/time/formatDuration';

/** Holds the user's changes to a parsed outline until it becomes a talk. */
export class OutlinePreviewStore {
  title: string;
  targetText: string;
  headings: readonly OutlineHeading[];

  constructor(
    outline: Outline,
    readonly maxSectionCount: number,
  ) {
    this.title = outline.title ?? '';
    this.targetText = outline.targetSec === null ? '' : formatDuration(outline.targetSec);
    this.headings = outline.headings;
    makeObservable(this, {
      title: observable,
      targetText: observable,
      headings: observableRef,
      times: computed,
      sectionCount: computed,
      untimedSectionCount: computed,
      setTitle: action,
      setTargetText: action,
      setHeadingIncluded: action,
      setAllIncluded: action,
      excludeUntimedHeadings: action,
    });
  }

  /** An empty target is valid, and stands for the total of the sections. */
  get targetError(): FieldError | null {
    const result = validateDuration(this.targetText);
    return result.ok || this.targetText.trim() === '' ? null : result.error;
  }

  get times(): OutlineTimes {
    return planOutlineTimes(this.headings, this.enteredTargetSec);
  }

  get sectionCount(): number {
    return this.headings.filter((heading) => heading.isIncluded).length;
  }

  get untimedSectionCount(): number {
    return this.headings.filter(isUntimedSection).length;
  }

  get excessSectionCount(): number {
    return Math.max(0, this.sectionCount - this.maxSectionCount);
  }

  get canCreateTalk(): boolean {
    return this.targetError === null && this.sectionCount > 0 && this.excessSectionCount === 0;
  }

  setTitle(title: string): void {
    this.title = title;
  }

  setTargetText(targetText: string): void {
    this.targetText = targetText;
  }

  setHeadingIncluded(headingIndex: number, isIncluded: boolean): void {
    this.headings = this.headings.map((heading, index) =>
      index === headingIndex ? { ...heading, isIncluded } : heading,
    );
  }

  setAllIncluded(isIncluded: boolean): void {
    this.headings = this.headings.map((heading) => ({ ...heading, isIncluded }));
  }

  excludeUntimedHeadings(): void {
    this.headings = this.headings.map((heading) =>
      isUntimedSection(heading) ? { ...heading, isIncluded: false } : heading,
    );
  }

  /** Requires `canCreateTalk`. */
  createTalkContent(defaultTitle: string, createId: () => string): TalkContent {
    const title = this.title.trim() || defaultTitle;
    return createTalkFromOutline(
      { title, targetSec: this.enteredTargetSec, headings: this.headings },
      createId,
    );
  }

  private get enteredTargetSec(): number | null {
    const result = validateDuration(this.targetText);
    return result.ok ? result.value : null;
  }
}

function isUntimedSection({ isIncluded, durationSec }: OutlineHeading): boolean {
  return isIncluded && durationSec === null;
}
