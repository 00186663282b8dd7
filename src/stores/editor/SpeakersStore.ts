import { action, makeObservable } from 'mobx';
import { getUnusedName, type NameFormatter } from '../../domain/talk/getUnusedName';
import { appendSpeaker, removeSpeaker } from '../../domain/talk/speakerEdits';
import { MAX_SPEAKER_COUNT, type Speaker } from '../../domain/talk/Talk';
import { updateById } from '../../domain/talk/updateById';
import { validateSpeakerNames, type SpeakerNames } from '../../domain/talk/validateSpeakerNames';
import type { EditedTalk } from './EditedTalk';
import { FormDraft } from './FormDraft';

/** The state of the Speakers screen. */
export class SpeakersStore {
  /** Holds all names, because the validity of each depends on the others. */
  readonly draft: FormDraft<SpeakerNames>;

  constructor(
    readonly editedTalk: EditedTalk,
    private readonly createId: () => string,
  ) {
    this.draft = new FormDraft<SpeakerNames>({
      getValues: () => Object.fromEntries(this.speakers.map(({ id, name }) => [id, name])),
      saveValues: (names) => this.saveNames(names),
      formatValues: (names) => names,
      validateTexts: validateSpeakerNames,
    });
    makeObservable(this, { addSpeaker: action, removeSpeaker: action });
  }

  get speakers(): Speaker[] {
    return this.editedTalk.talk.speakers;
  }

  get canAddSpeaker(): boolean {
    return this.speakers.length < MAX_SPEAKER_COUNT;
  }

  addSpeaker(formatName: NameFormatter): void {
    if (!this.canAddSpeaker) return;
    this.draft.commitTexts();
    const name = getUnusedName(this.speakers, formatName);
    this.editedTalk.updateTalk(appendSpeaker(this.editedTalk.talk, this.createId(), name));
  }

  setColour(speakerId: string, colour: string): void {
    this.editedTalk.updateTalk({ speakers: updateById(this.speakers, speakerId, { colour }) });
  }

  removeSpeaker(speakerId: string): void {
    this.draft.commitTexts();
    this.editedTalk.updateTalk(removeSpeaker(this.editedTalk.talk, speakerId));
    // A typed name that duplicated the removed speaker's name is valid now.
    this.draft.commitTexts();
  }

  private saveNames(names: SpeakerNames): void {
    const speakers = this.speakers.map((speaker) => ({
      ...speaker,
      name: names[speaker.id] ?? speaker.name,
    }));
    this.editedTalk.updateTalk({ speakers });
  }
}
