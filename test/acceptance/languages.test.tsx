import { fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_ZONES } from '../../src/domain/talk/defaultZones';
import { createI18n } from '../../src/i18n/createI18n';
import { renderApp } from '../support/renderApp';
import { getTimerText, waitForDoubleTapGuard } from '../support/runActions';
import { PITCH } from '../support/startPitch';
import {
  enterText,
  pressButton,
  pressDialogButton,
  pressElement,
  suspendApp,
} from '../support/userActions';

const FIXED_TIME_WARNING = { remainingSec: 540, colour: '#112233', hapticPattern: 'long' };
const TALK = { ...PITCH, autoAdvance: true, zones: [...DEFAULT_ZONES, FIXED_TIME_WARNING] };

// The other acceptance tests cover English.
describe.each(['de', 'es', 'fr', 'ja'])('in %s', (language) => {
  const { t } = createI18n(language);

  async function renderAndSelectMenuItem(labelKey) {
    const now = new Date(2027, 0, 8, 16, 7);
    const services = await renderApp({ now, tier: 'pro', talks: [TALK], settings: { language } });
    await pressButton(t('home.talkMenu.label', { title: TALK.title }));
    await pressDialogButton(services, t(labelKey));
    return services;
  }

  async function startFromPreflight() {
    await pressButton(t('preflight.skip'));
    await waitForDoubleTapGuard();
    await pressButton(t('run.start'));
  }

  async function openOptionsOfLiveRun() {
    await renderAndSelectMenuItem('common.goLive');
    await startFromPreflight();
    fireEvent.press(screen.getByHintText(t('run.options.hint')));
    await waitForDoubleTapGuard();
  }

  test('finishes by a clock time', async () => {
    await renderAndSelectMenuItem('common.goLive');
    await pressElement('switch', t('preflight.useFinishTime'));
    await enterText('HH:mm', '16:30');

    await startFromPreflight();

    expect(getTimerText()).toBe('23:00');
  });

  test('changes the time mid-run', async () => {
    await openOptionsOfLiveRun();

    await pressButton(t('run.options.addMinute'));

    expect(getTimerText()).toBe('16:00');
  });

  test('counts the section down', async () => {
    await openOptionsOfLiveRun();

    await pressElement('radio', t('run.displays.sectionRemaining'));

    expect(getTimerText()).toBe('5:00');
  });

  test('names the automatic next section and the fixed-time zone', async () => {
    const services = await renderAndSelectMenuItem('common.goLive');
    await startFromPreflight();

    await suspendApp(services, 360_000);

    expect(screen.getByText(t('run.upNextAutomatic', { name: 'Closing' }))).toBeOnTheScreen();
    expect(screen.getByText(t('run.zones.headsUp'))).toBeOnTheScreen();
  });

  test('rehearses one section', async () => {
    await renderAndSelectMenuItem('common.rehearse');
    await pressElement('switch', t('preflight.singleSection'));

    await startFromPreflight();

    expect(getTimerText()).toBe('5:00');
  });

  test('imports a talk that it shared', async () => {
    const { files } = await renderAndSelectMenuItem('home.talkMenu.share');
    files.setFileToPick(files.sharedFiles[0].text);

    await pressButton(t('home.importTalk'));

    expect(screen.getByLabelText(t('editor.title'))).toHaveDisplayValue(TALK.title);
  });
});
