import { buildSection, buildTalk } from '../../../test/support/builders';
import { createEditedTalk } from '../../../test/support/createEditedTalk';
import { SpeakersStore } from './SpeakersStore';

const formatName = (position) => `Speaker ${position}`;
const getNames = (store) => store.speakers.map(({ name }) => name);

/** Each speaker's id is the initial name. */
async function createStore(names, talkFields = {}) {
  const speakers = names.map((name) => ({ id: name, name, colour: '#3B4FD8' }));
  const { editedTalk, createId } = await createEditedTalk(buildTalk({ speakers, ...talkFields }));
  return new SpeakersStore(editedTalk, createId);
}

test('adds a speaker with an unused name and colour', async () => {
  const store = await createStore(['speaker 2']);

  store.addSpeaker(formatName);

  expect(store.speakers[1]).toMatchObject({ name: 'Speaker 3', colour: '#C2410C' });
});

test('adds no thirteenth speaker', async () => {
  const store = await createStore([...'ABCDEFGHIJKL']);

  store.addSpeaker(formatName);

  expect(store.speakers).toHaveLength(12);
});

test('rejects a name that differs from another only in case and spacing', async () => {
  const store = await createStore(['Host', 'Guest']);

  store.draft.setText('Guest', ' host ');

  expect(store.draft.errors).toEqual({ Guest: { code: 'duplicateSpeaker' } });
  expect(getNames(store)).toEqual(['Host', 'Guest']);
});

test('swaps two names', async () => {
  const store = await createStore(['Host', 'Guest']);
  store.draft.setText('Host', 'Guest');
  store.draft.commitTexts();

  store.draft.setText('Guest', 'Host');

  expect(getNames(store)).toEqual(['Guest', 'Host']);
});

test('rejects the stored name of a speaker whose own new name is a duplicate', async () => {
  const store = await createStore(['Host', 'Guest', 'Chair']);
  store.draft.setText('Guest', 'Chair');

  store.draft.setText('Host', 'Guest');

  expect(getNames(store)).toEqual(['Host', 'Guest', 'Chair']);
});

test('applies a duplicate name once the other speaker is removed', async () => {
  const store = await createStore(['Host', 'Guest']);
  store.draft.setText('Guest', 'Host');

  store.removeSpeaker('Host');

  expect(store.speakers).toMatchObject([{ id: 'Guest', name: 'Host' }]);
});

test('clears speakerId in the sections of a removed speaker', async () => {
  const store = await createStore(['Host'], { sections: [buildSection({ speakerId: 'Host' })] });

  store.removeSpeaker('Host');

  expect(store.editedTalk.talk.sections).toMatchObject([{ speakerId: null }]);
});
