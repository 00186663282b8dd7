import { parseOutline } from '../../domain/outline/parseOutline';
import { OutlinePreviewStore } from './OutlinePreviewStore';

const createPreview = (text) => new OutlinePreviewStore(parseOutline(text), 30);

test.each(['soon', '0', '4s', '25h'])('cannot create a talk with the target %s', (targetText) => {
  const preview = createPreview('# Mars');

  preview.setTargetText(targetText);

  expect(preview.canCreateTalk).toBe(false);
});

test('cannot create a talk without a section', () => {
  const preview = createPreview('# Moon\n# Mars');

  preview.setAllIncluded(false);

  expect(preview.canCreateTalk).toBe(false);
});

test('includes the headings of every level on request', () => {
  const preview = createPreview('# Moon\n## Dust\n# Mars');

  preview.setAllIncluded(true);

  expect(preview.sectionCount).toBe(3);
});

test('uses the default title for a blank title', () => {
  const preview = createPreview('# Mars');

  preview.setTitle('  ');

  expect(preview.createTalkContent('Untitled talk', () => 'id').title).toBe('Untitled talk');
});
