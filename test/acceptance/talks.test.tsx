import { screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { buildRun, buildTalk } from '../support/builders';
import { relaunchApp, renderApp } from '../support/renderApp';
import { getTimerText, startLightningTalk, waitForDoubleTapGuard } from '../support/runActions';
import { startQuickStart } from '../support/startQuickStart';
import {
  advanceTime,
  enterText,
  navigateBack,
  pressButton,
  pressDialogButton,
  selectTalkMenuItem,
} from '../support/userActions';

function buildTalks(talkCount) {
  return Array.from({ length: talkCount }, (_, index) =>
    buildTalk({ id: `talk-${index}`, title: `Talk ${index}` }),
  );
}

async function createBlankTalk() {
  await pressButton('New talk');
  await navigateBack();
}

describe('quota', () => {
  test('shows the upgrade prompt instead of creating a third talk', async () => {
    await renderApp();
    await createBlankTalk();
    await createBlankTalk();

    await pressButton('New talk');

    expect(screen.getByRole('button', { name: /Buy Pro/ })).toBeOnTheScreen();
    await pressButton('Close');
    expect(screen.getByText('2 of 2 talks')).toBeOnTheScreen();
  });

  test('explains the limit of 50 talks on Pro', async () => {
    const { dialogs } = await renderApp({ tier: 'pro', talks: buildTalks(50) });

    await pressButton('New talk');

    expect(dialogs.openDialog.message).toMatch('You can have 50 talks');
  });

  test('does not count an archived talk', async () => {
    const services = await renderApp({ talks: buildTalks(2) });

    await selectTalkMenuItem(services, 'Talk 0', 'Archive');

    expect(screen.getByText('1 of 2 talks')).toBeOnTheScreen();
  });

  test('applies to unarchiving', async () => {
    const archivedTalk = buildTalk({ title: 'Old talk', isArchived: true });
    const services = await renderApp({ talks: [...buildTalks(2), archivedTalk] });
    await pressButton('Archived');

    await selectTalkMenuItem(services, 'Old talk', 'Unarchive');

    expect(screen.getByRole('button', { name: /Buy Pro/ })).toBeOnTheScreen();
  });
});

describe('talks list', () => {
  test.each([
    ['en-US', 'No talks yet'],
    ['de-AT', 'Noch keine Vorträge'],
    ['es-MX', 'Aún no hay charlas'],
    ['fr-CA', 'Aucune présentation'],
    ['ja-JP', 'トークはまだありません'],
    ['pt-BR', 'No talks yet'],
  ])('shows the empty state for device language %s', async (languageTag, expectedText) => {
    await renderApp({
      configure: ({ deviceLocale }) => {
        deviceLocale.languageTags = [languageTag];
      },
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows the delta of each talk’s newest result', async () => {
    const [first, second] = buildTalks(2);
    const runs = [
      buildRun({
        id: 'old',
        talk: first,
        actualSecs: [400],
        startedAt: '2027-01-02T09:00:00.000Z',
      }),
      buildRun({
        id: 'new',
        talk: first,
        actualSecs: [342],
        startedAt: '2027-01-03T09:00:00.000Z',
      }),
      buildRun({ id: 'other', talk: second, actualSecs: [285] }),
    ];

    await renderApp({ talks: [first, second], runs });

    expect(screen.getByRole('button', { name: 'Talk 0' })).toHaveTextContent(/0:42 over/);
    expect(screen.getByRole('button', { name: 'Talk 1' })).toHaveTextContent(/0:15 to spare/);
  });

  test('stores a duplicate', async () => {
    const services = await renderApp({ talks: buildTalks(1) });

    await selectTalkMenuItem(services, 'Talk 0', 'Duplicate');
    await relaunchApp(services);

    expect(screen.getByText('Talk 0 (copy)')).toBeOnTheScreen();
  });

  test('returns an unarchived talk to the list', async () => {
    const services = await renderApp({
      talks: [buildTalk({ title: 'Old talk', isArchived: true })],
    });
    await pressButton('Archived');

    await selectTalkMenuItem(services, 'Old talk', 'Unarchive');
    await navigateBack();

    expect(screen.getByText('Old talk')).toBeOnTheScreen();
  });

  test('keeps the results of a deleted talk under its title', async () => {
    const [talk] = buildTalks(1);
    const services = await renderApp({ talks: [talk], runs: [buildRun({ talk })] });

    await selectTalkMenuItem(services, 'Talk 0', 'Delete');
    await pressDialogButton(services, 'Delete');

    expect(screen.getByText('0 of 2 talks')).toBeOnTheScreen();
    await pressButton('History');
    expect(screen.getByText('Talk 0')).toBeOnTheScreen();
  });

  test('scrolls the footer with the content on a small phone at 200% text size', async () => {
    await renderApp({ window: { width: 320, height: 568, fontScale: 2 } });

    expect(within(screen.UNSAFE_getByType(ScrollView)).getByText('New talk')).toBeOnTheScreen();
  });
});

describe('formats', () => {
  test('copies a format into a new talk', async () => {
    await renderApp();
    await pressButton('From format');

    await pressButton('Create talk: Pitch');
    await navigateBack();

    expect(screen.getByRole('button', { name: 'Pitch' })).toHaveTextContent(/10:00.*5 sections/);
  });

  test('times a Lightning talk from Start to Results', async () => {
    await renderApp();
    await startLightningTalk();

    await advanceTime(25_000);
    await pressButton('Next section');
    await advanceTime(260_000);
    await pressButton('Next section');
    await advanceTime(30_000);
    await pressButton('Finish');

    const sectionTimes = screen.getAllByText(/^\d:\d\d of /).map((text) => text.props.children);
    expect(sectionTimes).toEqual(['0:25 of 0:30', '4:20 of 4:00', '0:30 of 0:30']);
  });
});

describe('quick start', () => {
  test.each([
    ['1', '1:00'],
    [' １２ ', '12:00'],
    ['180', '3:00:00'],
  ])('starts the typed length "%s"', async (text, expectedTime) => {
    await renderApp();
    await pressButton('Other length');
    await enterText('Minutes', text);

    await pressButton('Start');

    expect(getTimerText()).toBe(expectedTime);
  });

  test.each(['0', '181', ''])('refuses the length "%s"', async (text) => {
    await renderApp();
    await pressButton('Other length');

    await enterText('Minutes', text);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter 1 to 180 minutes.');
  });

  test('can be saved as a talk that keeps its result', async () => {
    await startQuickStart(5);
    await advanceTime(60_000);
    await pressButton('End');
    await waitForDoubleTapGuard();

    await pressButton('Save as talk');
    await navigateBack();

    expect(screen.getByText('1 of 2 talks')).toBeOnTheScreen();
    expect(screen.getByText('Ended 4:00 early')).toBeOnTheScreen();
  });
});
