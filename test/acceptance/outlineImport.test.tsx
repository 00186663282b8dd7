import { screen } from '@testing-library/react-native';
import { loadStoredTalks } from '../support/loadStoredTalks';
import { renderApp } from '../support/renderApp';
import { waitForDoubleTapGuard } from '../support/runActions';
import {
  enterText,
  navigateBack,
  pressButton,
  pressDialogButton,
  pressElement,
} from '../support/userActions';

const OUTLINE = '# Planets (10 min)\n## Moon (2m)\n### Dust\n## Mars (5m)\n## Questions';

async function openImport() {
  const services = await renderApp({ tier: 'pro' });
  await pressButton('Import outline');
  return services;
}

async function openPreview(text) {
  const services = await openImport();
  await enterText('Paste your outline', text);
  await pressButton('Preview');
  await waitForDoubleTapGuard();
  return services;
}

test('stores a pasted outline as a talk', async () => {
  const services = await openPreview(OUTLINE);

  await pressButton('Create talk');

  expect(await loadStoredTalks(services)).toMatchObject([
    {
      title: 'Planets',
      targetSec: 600,
      sections: [
        { name: 'Moon', plannedSec: 120, cue: 'Dust' },
        { name: 'Mars', plannedSec: 300 },
        { name: 'Questions', plannedSec: 180 },
      ],
    },
  ]);
});

test('replaces the import screen, so that Back from the editor leads to Home', async () => {
  await openPreview(OUTLINE);
  await pressButton('Create talk');

  await navigateBack();

  expect(screen.getByRole('button', { name: 'Import outline' })).toBeOnTheScreen();
});

test('previews a picked file', async () => {
  const services = await openImport();
  services.files.setFileToPick(OUTLINE);

  await pressButton('Choose a file');

  expect(screen.getByRole('switch', { name: /Mars/, checked: true })).toHaveTextContent(/5:00/);
  expect(screen.getByRole('switch', { name: /Dust/ })).not.toBeChecked();
});

test('shares an edited target among the untimed headings that are switched on', async () => {
  await openPreview(OUTLINE);

  await enterText('Target length', '15');
  await pressElement('switch', /Dust/);

  expect(screen.getByRole('switch', { name: /Questions/ })).toHaveTextContent(/4:00/);
});

test('explains an invalid target', async () => {
  await openPreview(OUTLINE);

  await enterText('Target length', 'soon');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a time such as/);
});

test('switches off the untimed headings with one tap', async () => {
  await openPreview(`${OUTLINE}\n## Tips`);

  await pressButton('Switch off 2 without a time');

  expect(screen.getByText('2 sections, 7:00 in total')).toBeOnTheScreen();
});

test('refuses more than 30 sections', async () => {
  await openPreview('# Slide (1m)\n'.repeat(31));

  expect(screen.getByText('A talk can have 30 sections. Switch off 1 more.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create talk' })).toBeDisabled();
});

test('applies the section limit only to the headings that are switched on', async () => {
  await openPreview(`# Checklist\n${'# Slide (1m)\n'.repeat(30)}`);

  await pressElement('switch', /Checklist/);

  expect(screen.getByRole('button', { name: 'Create talk' })).toBeEnabled();
});

test.each([
  ['over 200 KB', '# Mars\n'.padEnd(204_801), /larger than 200 KB/],
  ['without headings', 'I will talk about planets.', /No headings found/],
  ['that is not text', Uint8Array.of(0xff, 0xd8, 0xff), /Save the file as UTF-8/],
])('says why a file %s is refused', async (_, content, expectedMessage) => {
  const services = await openImport();
  services.files.setFileToPick(content);

  await pressButton('Choose a file');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

describe('Back', () => {
  test('returns from the preview to the pasted text', async () => {
    await openPreview(OUTLINE);

    await navigateBack();

    expect(screen.getByLabelText('Paste your outline')).toHaveDisplayValue(OUTLINE);
  });

  test('keeps the pasted text when the confirmation is cancelled', async () => {
    const services = await openImport();
    await enterText('Paste your outline', OUTLINE);

    await navigateBack();
    await pressDialogButton(services, 'Cancel');

    expect(screen.getByLabelText('Paste your outline')).toHaveDisplayValue(OUTLINE);
  });

  test('leaves the screen when discarding is confirmed', async () => {
    const services = await openImport();
    await enterText('Paste your outline', OUTLINE);

    await navigateBack();
    await pressDialogButton(services, 'Discard');

    expect(screen.queryByLabelText('Paste your outline')).toBeNull();
  });
});
