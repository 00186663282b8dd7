import fc from 'fast-check';
import { buildSection, buildTalk } from '../../../test/support/builders';
import { createEditedTalk } from '../../../test/support/createEditedTalk';
import { talkContentSchema } from '../../domain/talk/talkSchemas';
import { TalkEditorStore } from './TalkEditorStore';

const formatName = (position) => `Section ${position}`;
const getSectionIds = (store) => store.editedTalk.talk.sections.map(({ id }) => id);
const THREE_SECTIONS = ['a', 'b', 'c'].map((id) => buildSection({ id }));

async function createStore(talkFields) {
  const { editedTalk, entitlementStore, createId } = await createEditedTalk(buildTalk(talkFields));
  return new TalkEditorStore(editedTalk, entitlementStore, createId);
}

async function createSectionEditor(sectionFields) {
  const store = await createStore({ sections: [buildSection(sectionFields)] });
  return store.sectionEditors[0];
}

/** Sets each prefix of `text` in turn, as a keyboard does, and then blurs the field. */
function typeText(draft, field, text) {
  for (let length = 0; length <= text.length; length += 1) {
    draft.setText(field, text.slice(0, length));
  }
  draft.commitTexts();
}

describe('typed fields', () => {
  test.each([
    ['name', '  Q&A\nround ', 'Q&A round'],
    ['name', '🎤 \uD83C', '🎤 \uFFFD'],
    ['plannedSec', '1,5 min', 90],
    ['minSec', '0', 0],
    ['slideFrom', ' １２ ', 12],
    ['slideFrom', '', null],
    ['cue', ' Pause\nSmile\n', 'Pause\nSmile'],
    ['cue', ' \n', null],
  ])('stores %s text %j as %j', async (field, text, expectedValue) => {
    const editor = await createSectionEditor({ slideFrom: 3, cue: 'Breathe' });

    editor.draft.setText(field, text);

    expect(editor.section[field]).toBe(expectedValue);
  });

  test.each([
    ['name', 'required', '  '],
    ['name', 'tooLong', 'x'.repeat(61)],
    ['plannedSec', 'durationFormat', '4:75'],
    ['plannedSec', 'durationRange', '4s'],
    ['plannedSec', 'durationRange', '25h'],
    ['minSec', 'minimumAbovePlanned', '10'],
    ['slideFrom', 'integerRange', '0'],
    ['slideFrom', 'integerRange', '1.5'],
    ['slideFrom', 'slideOrder', '12'],
    ['slideTo', 'slideOrder', '2'],
    ['slideTo', 'integerRange', '10000'],
    ['cue', 'tooLong', 'x'.repeat(281)],
  ])('leaves the section unchanged when %s has the error %s', async (field, code, text) => {
    const sectionFields = { plannedSec: 300, slideFrom: 3, slideTo: 5 };
    const editor = await createSectionEditor(sectionFields);

    typeText(editor.draft, field, text);

    expect(editor.draft.errors).toEqual({ [field]: expect.objectContaining({ code }) });
    expect(editor.section).toEqual(buildSection(sectionFields));
  });

  test('keeps a trailing space in the field while the user types', async () => {
    const { draft } = await createStore();

    draft.setText('title', 'Seed ');

    expect(draft.texts.title).toBe('Seed ');
  });

  test('leaves updatedAt unchanged when a field blurs without an edit', async () => {
    const store = await createStore({ updatedAt: '2027-01-01T09:00:00.000Z' });

    store.draft.commitTexts();

    expect(store.editedTalk.talk.updatedAt).toBe('2027-01-01T09:00:00.000Z');
  });

  test('applies a rejected slideFrom once slideTo allows it', async () => {
    const editor = await createSectionEditor({ slideFrom: 3, slideTo: 5 });
    typeText(editor.draft, 'slideFrom', '10');

    typeText(editor.draft, 'slideTo', '12');

    expect(editor.section).toMatchObject({ slideFrom: 10, slideTo: 12 });
  });

  test('stores a restorable talk after any sequence of texts and blurs', async () => {
    const store = await createStore();
    const { draft } = store.sectionEditors[0];
    const fields = fc.constantFrom('name', 'plannedSec', 'minSec', 'slideFrom', 'slideTo', 'cue');
    const texts = fc.oneof(fc.nat(20).map(String), fc.stringMatching(/^[\d:smh ]{0,5}$/));
    const editEndings = fc.constantFrom(
      () => {},
      () => draft.commitTexts(),
    );

    fc.assert(
      fc.property(fields, texts, editEndings, (field, text, finishEdit) => {
        draft.setText(field, text);
        finishEdit();
        return talkContentSchema.safeParse(store.editedTalk.talk).success;
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('minSec', () => {
  test('follows plannedSec while it is the default', async () => {
    const editor = await createSectionEditor({ plannedSec: 300, minSec: 150 });

    typeText(editor.draft, 'plannedSec', '10');

    expect(editor.section).toMatchObject({ plannedSec: 600, minSec: 300 });
  });

  test.each([
    ['exceeds an intermediate plannedSec', 180],
    ['equals the default of an intermediate plannedSec', 30],
  ])('keeps a custom value that %s', async (_description, minSec) => {
    const editor = await createSectionEditor({ plannedSec: 300, minSec });

    typeText(editor.draft, 'plannedSec', '10');

    expect(editor.section).toMatchObject({ plannedSec: 600, minSec });
  });

  test('applies a rejected plannedSec once it is lowered', async () => {
    const editor = await createSectionEditor({ plannedSec: 300, minSec: 180 });
    typeText(editor.draft, 'plannedSec', '2');

    typeText(editor.draft, 'minSec', '1:30');

    expect(editor.section).toMatchObject({ plannedSec: 120, minSec: 90 });
  });
});

describe('section list', () => {
  test.each([
    [420, 120],
    [300, 60],
    [200, 60],
  ])(
    'with targetSec %i and 300 s planned, adds a section of %i s',
    async (targetSec, expectedSec) => {
      const store = await createStore({ targetSec, sections: [buildSection({ plannedSec: 300 })] });

      store.addSection(formatName);

      expect(store.sectionEditors[1].section.plannedSec).toBe(expectedSec);
    },
  );

  test('skips a default name that is in use', async () => {
    const store = await createStore({ sections: [buildSection({ name: 'Section 2' })] });

    store.addSection(formatName);

    expect(store.sectionEditors[1].section.name).toBe('Section 3');
  });

  test.each([
    [0, -1, ['a', 'b', 'c']],
    [0, 1, ['b', 'a', 'c']],
    [2, -1, ['a', 'c', 'b']],
    [2, 1, ['a', 'b', 'c']],
  ])('moves index %i by %i to give %j', async (index, offset, expectedIds) => {
    const store = await createStore({ sections: THREE_SECTIONS });

    store.sectionEditors[index].moveSection(offset);

    expect(getSectionIds(store)).toEqual(expectedIds);
  });

  test.each([
    ['a move', (store) => store.sectionEditors[2].moveSection(-1), [false, false, true]],
    ['a removal', (store) => store.sectionEditors[2].removeSection(), [false, true]],
    ['an addition', (store) => store.addSection(formatName), [false, false, false, true]],
  ])('protects the new last section after %s', async (_description, editTalk, expectedFlags) => {
    const store = await createStore({ sections: THREE_SECTIONS, protectedEndingSectionId: 'c' });

    editTalk(store);

    expect(store.sectionEditors.map((editor) => editor.isProtected)).toEqual(expectedFlags);
  });

  test('keeps the only section', async () => {
    const store = await createStore({ sections: [buildSection({ id: 'a' })] });

    store.sectionEditors[0].removeSection();

    expect(getSectionIds(store)).toEqual(['a']);
  });

  test('drops the errors of a removed section', async () => {
    const store = await createStore({ sections: THREE_SECTIONS });
    store.sectionEditors[0].draft.setText('name', '');

    store.sectionEditors[0].removeSection();

    expect(store.hasErrors).toBe(false);
  });

  test.each([
    [6, 9, false],
    [5, 9, true],
    [1, 9, true],
    [4, null, true],
    [null, 2, false],
    [null, null, false],
  ])('slides %j to %j overlap with 3 to 5: %j', async (slideFrom, slideTo, expectedOverlap) => {
    const store = await createStore({
      sections: [
        buildSection({ id: 'a', slideFrom: 3, slideTo: 5 }),
        buildSection({ id: 'b', slideFrom, slideTo }),
      ],
    });

    expect(store.sectionEditors[1].hasSlideOverlap).toBe(expectedOverlap);
  });
});
