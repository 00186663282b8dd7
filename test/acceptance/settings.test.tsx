import { screen } from '@testing-library/react-native';
import { relaunchApp, renderApp } from '../support/renderApp';
import { startLightningTalk } from '../support/runActions';
import { openSettings } from '../support/settingsActions';
import {
  advanceTime,
  navigateBack,
  pressButton,
  pressDialogButton,
  pressElement,
} from '../support/userActions';

/** Starts and ends on Home. */
async function completeLiveRun() {
  await startLightningTalk();
  await advanceTime(5000);
  await pressButton('End');
  await navigateBack();
}

describe('language', () => {
  test.each([
    ['Deutsch', 'Alle Daten löschen'],
    ['Español', 'Eliminar todos los datos'],
    ['Français', 'Supprimer toutes les données'],
    ['日本語', 'すべてのデータを削除'],
  ])('switches to %s at once', async (languageName, expectedLabel) => {
    const services = await openSettings();

    await pressButton(/^Language/);
    await pressDialogButton(services, languageName);

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  test('is kept after a relaunch', async () => {
    const services = await openSettings();
    await pressButton(/^Language/);
    await pressDialogButton(services, 'Deutsch');

    await relaunchApp(services);

    expect(screen.getByText('Noch keine Vorträge')).toBeOnTheScreen();
  });

  test("returns to the device's language", async () => {
    const services = await openSettings({
      settings: { language: 'en' },
      configure: ({ deviceLocale }) => (deviceLocale.languageTags = ['fr-CA']),
    });

    await pressButton(/^Language/);
    await pressDialogButton(services, 'Same as device');

    expect(screen.getByRole('button', { name: /^Langue/ })).toBeOnTheScreen();
  });
});

describe('appearance', () => {
  test.each([
    ['system', 'Dark', 'dark', '#F2F3F8'],
    ['dark', 'Light', 'light', '#14161F'],
    ['dark', 'System', 'system', '#14161F'],
  ])('switches from %s to %s', async (appearance, label, expectedAppearance, expectedColour) => {
    const services = await openSettings({ settings: { appearance } });

    await pressElement('radio', label);

    expect(screen.getByText('Language')).toHaveStyle({ color: expectedColour });
    expect(services.display.appearance).toBe(expectedAppearance);
  });
});

describe('beta counters', () => {
  test('are off on a fresh install', async () => {
    await openSettings();

    expect(screen.getByRole('switch', { name: /^Beta counters/ })).not.toBeChecked();
  });

  test('count no run while they are off', async () => {
    const services = await renderApp();
    await completeLiveRun();
    await pressButton('Settings');

    await pressElement('switch', /^Beta counters/);
    await pressButton('Share counters');

    expect(services.files.sharedTexts).toEqual([
      'runs_started: 0\nrehearsals_started: 0\ntalks_created: 0\nrecovery_plans_accepted: 0',
    ]);
  });

  test('count a run once enabled, and are shared only on request', async () => {
    const services = await openSettings();
    await pressElement('switch', /^Beta counters/);
    await navigateBack();
    await completeLiveRun();
    await pressButton('Settings');
    expect(services.files.sharedTexts).toEqual([]);

    await pressButton('Share counters');

    expect(services.files.sharedTexts).toEqual([expect.stringMatching(/^runs_started: 1\n/)]);
  });
});
