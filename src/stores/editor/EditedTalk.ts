import { compareStructural, computed, makeObservable } from 'mobx';
import type { TalkContent } from '../../domain/talk/createTalkContent';
import { DEFAULT_ZONES } from '../../domain/talk/defaultZones';
import type { Talk } from '../../domain/talk/Talk';
import type { TalkStore } from '../TalkStore';

/** Reads and writes one talk of `talkStore`. */
export class EditedTalk {
  constructor(
    private readonly talkStore: TalkStore,
    private readonly initialTalk: Talk,
  ) {
    makeObservable(this, {
      talk: computed,
      isEditable: computed,
      isDeleted: computed,
      hasDefaultZones: computed,
    });
  }

  get talkId(): string {
    return this.initialTalk.id;
  }

  /** Is `initialTalk` between the talk's deletion and the unmounting of its screen. */
  get talk(): Talk {
    return this.talkStore.findTalk(this.talkId) ?? this.initialTalk;
  }

  get isEditable(): boolean {
    return this.talkStore.canEditTalk(this.talkId);
  }

  get isDeleted(): boolean {
    return this.talkStore.findTalk(this.talkId) === undefined;
  }

  get hasDefaultZones(): boolean {
    return compareStructural(this.talk.zones, DEFAULT_ZONES);
  }

  /** Skips `changes` that equal the stored values, so that `updatedAt` marks real edits only. */
  updateTalk(changes: Partial<TalkContent>): void {
    if (compareStructural(this.talk, { ...this.talk, ...changes })) return;
    this.talkStore.updateTalk(this.talkId, changes);
  }
}
