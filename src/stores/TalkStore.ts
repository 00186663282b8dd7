import { action, computed, makeObservable, observableRef } from 'mobx';
import type { TalkRepository } from '../database/TalkRepository';
import {
  canAddTalk,
  canEditTalk,
  getActiveTalks,
  isWithinSectionLimit,
} from '../domain/entitlement/tierRules';
import { copyTalkContent } from '../domain/talk/copyTalkContent';
import type { TalkContent } from '../domain/talk/createTalkContent';
import type { Talk } from '../domain/talk/Talk';
import { talkContentSchema } from '../domain/talk/talkSchemas';
import type { Services } from '../services/Services';
import type { CounterStore } from './CounterStore';
import type { EntitlementStore } from './EntitlementStore';
import { readTimestamp } from './readTimestamp';
import type { WriteQueue } from './WriteQueue';

/** Holds every talk in memory. Each change applies at once and is then written. */
export class TalkStore {
  talks: Talk[] = [];

  constructor(
    private readonly services: Pick<Services, 'clock' | 'createId'>,
    private readonly repository: TalkRepository,
    private readonly writeQueue: WriteQueue,
    private readonly entitlementStore: EntitlementStore,
    private readonly counterStore: CounterStore,
  ) {
    makeObservable<this, 'saveTalk'>(this, {
      talks: observableRef,
      activeTalks: computed,
      archivedTalks: computed,
      canAddTalk: computed,
      setStoredTalks: action,
      saveTalk: action,
      deleteTalk: action,
    });
  }

  get activeTalks(): Talk[] {
    return getActiveTalks(this.talks);
  }

  get archivedTalks(): Talk[] {
    return this.talks.filter((talk) => talk.isArchived);
  }

  get canAddTalk(): boolean {
    return canAddTalk(this.entitlementStore.tier, this.talks);
  }

  canEditTalk(talkId: string): boolean {
    return canEditTalk(this.entitlementStore.tier, this.talks, talkId);
  }

  findTalk(talkId: string | null): Talk | undefined {
    return this.talks.find((talk) => talk.id === talkId);
  }

  async load(): Promise<void> {
    this.setStoredTalks(await this.repository.loadTalks());
  }

  /** Replaces the talks in memory with `talks`, which the database already holds. */
  setStoredTalks(talks: Talk[]): void {
    this.talks = talks;
  }

  /** Adds a copy of `content` under new ids. Returns `null` if a limit of the tier forbids it. */
  addTalk(content: TalkContent): Talk | null {
    if (!this.canAddTalk || !isWithinSectionLimit(this.entitlementStore.tier, content)) return null;
    // One talk outside this schema would make a restore refuse every later backup.
    const validContent = talkContentSchema.parse(content);
    const timestamp = readTimestamp(this.services.clock);
    const talk = {
      ...copyTalkContent(validContent, this.services.createId),
      id: this.services.createId(),
      isArchived: false,
      createdAt: timestamp,
      updatedAt: timestamp,
    };
    this.saveTalk(talk);
    this.counterStore.incrementCounter('talks_created');
    return talk;
  }

  /** `changes` must be valid. A talk that is not editable on this tier is left as it is. */
  updateTalk(talkId: string, changes: Partial<TalkContent>): void {
    const talk = this.findTalk(talkId);
    if (!talk || !this.canEditTalk(talkId)) return;
    this.saveTalk({ ...talk, ...changes, updatedAt: readTimestamp(this.services.clock) });
  }

  /** Unarchiving does nothing if the quota is used up. */
  setArchived(talkId: string, isArchived: boolean): void {
    const talk = this.findTalk(talkId);
    if (talk && (isArchived || this.canAddTalk)) this.saveTalk({ ...talk, isArchived });
  }

  deleteTalk(talkId: string): void {
    this.talks = this.talks.filter((talk) => talk.id !== talkId);
    this.writeQueue.enqueueWrite(`talk:${talkId}`, () => this.repository.deleteTalk(talkId));
  }

  private saveTalk(talk: Talk): void {
    this.talks = [talk, ...this.talks.filter(({ id }) => id !== talk.id)];
    this.writeQueue.enqueueWrite(`talk:${talk.id}`, () => this.repository.saveTalk(talk));
  }
}
