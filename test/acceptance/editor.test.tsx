import { fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_ZONES } from '../../src/domain/talk/defaultZones';
import { SectionCard } from '../../src/screens/editor/SectionCard';
import { SectionSummary } from '../../src/screens/editor/SectionSummary';
import { buildSection, buildSpeaker, buildTalk } from '../support/builders';
import { loadStoredTalks } from '../support/loadStoredTalks';
import { relaunchApp, renderApp } from '../support/renderApp';
import {
  advanceTime,
  enterText,
  navigateBack,
  pressButton,
  pressDialogButton,
  pressElement,
  selectTalkMenuItem,
} from '../support/userActions';

const THREE_SECTION_TALK = buildTalk({
  protectedEndingSectionId: 'Closing',
  sections: [
    buildSection({ id: 'Opening', plannedSec: 300, fixed: true }),
    buildSection({ id: 'Body', plannedSec: 600, minSec: 300, priority: 3 }),
    buildSection({ id: 'Closing', plannedSec: 120 }),
  ],
});
const ONE_WARNING_TALK = { ...THREE_SECTION_TALK, zones: DEFAULT_ZONES.slice(0, 2) };
const PRO_FIELD_TALK = buildTalk({
  speakers: [buildSpeaker({ id: 'host', name: 'Host' })],
  zones: [DEFAULT_ZONES[0], { remainingSec: 30, colour: '#7E22CE', hapticPattern: 'long' }],
  sections: [
    buildSection({ id: 'Opening', speakerId: 'host', slideFrom: 1, slideTo: 4, cue: 'Smile' }),
    buildSection({ id: 'Body', plannedSec: 240 }),
  ],
});

function buildTalkWithSections(sectionCount) {
  const sections = Array.from({ length: sectionCount }, (_, index) =>
    buildSection({ id: `Part ${index + 1}` }),
  );
  return buildTalk({ sections });
}

async function openEditor(talk, tier = 'free') {
  const services = await renderApp({ tier, talks: [talk] });
  await pressButton(/^Test talk/);
  return services;
}

async function loadStoredTalk(services) {
  const [talk] = await loadStoredTalks(services);
  return talk;
}

describe('editing', () => {
  test('keeps an edit after Back', async () => {
    await openEditor(THREE_SECTION_TALK);
    await enterText('Title', 'Keynote');

    await navigateBack();

    expect(screen.getByRole('button', { name: /^Keynote/ })).toBeVisible();
  });

  test('keeps an edit of a focused field after a kill', async () => {
    const services = await openEditor(THREE_SECTION_TALK);
    await pressButton(/^Body/);
    await enterText('Planned time', '7m30');

    await relaunchApp(services);
    await pressButton(/^Test talk/);

    expect(screen.getByRole('button', { name: /^Body/ })).toHaveTextContent(/7:30/);
  });

  test('stores every field of a section', async () => {
    const services = await openEditor(PRO_FIELD_TALK, 'pro');
    await pressButton(/^Body/);

    await enterText('Section name', 'Demo');
    await enterText('Planned time', '4:30');
    await enterText('Minimum', '3');
    await pressElement('radio', 'Priority 4');
    await pressElement('switch', /^Fixed length/);
    await pressElement('radio', 'Host');
    await enterText('First slide', '6');
    await enterText('Last slide', '9');
    await enterText('Cue card', 'Slow down');

    expect((await loadStoredTalk(services)).sections[1]).toEqual({
      id: 'Body',
      name: 'Demo',
      plannedSec: 270,
      minSec: 180,
      priority: 4,
      fixed: true,
      speakerId: 'host',
      slideFrom: 6,
      slideTo: 9,
      cue: 'Slow down',
    });
  });

  test.each([
    [/^Protect the ending/, { protectedEndingSectionId: 'Body' }],
    [/^Auto-advance/, { autoAdvance: true }],
  ])('stores the switch %s', async (name, expectedFields) => {
    const services = await openEditor(PRO_FIELD_TALK);

    await pressElement('switch', name);

    expect(await loadStoredTalk(services)).toMatchObject(expectedFields);
  });

  test('shows the difference between the plan and the target', async () => {
    await openEditor(THREE_SECTION_TALK);

    await enterText('Target', '16:30');

    expect(screen.getByText('Plan is 0:30 over')).toBeVisible();
  });

  test('normalises a duration on blur', async () => {
    await openEditor(THREE_SECTION_TALK);
    await enterText('Target', '1h15');

    fireEvent(screen.getByLabelText('Target'), 'blur');

    expect(screen.getByLabelText('Target')).toHaveDisplayValue('1:15:00');
  });

  test('defers the error of an incomplete duration until blur', async () => {
    await openEditor(THREE_SECTION_TALK);
    await enterText('Target', '4:');
    expect(screen.queryByRole('alert')).toBeNull();

    fireEvent(screen.getByLabelText('Target'), 'blur');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a time such as 5, 4:30 or 90s.');
  });

  test('re-renders no other section while one is typed in', async () => {
    // `type` is the render function inside the `memo` object that `observer` returns.
    const renderSpies = [jest.spyOn(SectionCard, 'type'), jest.spyOn(SectionSummary, 'type')];
    const getRenderCount = (sectionId) =>
      renderSpies.flatMap((spy) => spy.mock.calls).filter(([{ editor }]) => editor.id === sectionId)
        .length;
    await openEditor(THREE_SECTION_TALK, 'pro');
    await pressButton(/^Body/);
    renderSpies.forEach((spy) => spy.mockClear());

    await enterText('Section name', '');
    await enterText('Section name', 'Demo');
    await enterText('Planned time', '7');
    await enterText('First slide', '3');
    await enterText('Cue card', 'Slow down');

    expect(['Opening', 'Body', 'Closing'].map(getRenderCount)).toEqual([0, 4, 0]);
    renderSpies.forEach((spy) => spy.mockRestore());
  });

  test.each([
    ['Rehearse', 'Sound in rehearsals'],
    ['Go live', 'Sound in live talks'],
  ])('%s opens the preflight of its mode', async (label, expectedSwitch) => {
    await openEditor(THREE_SECTION_TALK);

    await pressButton(label);

    expect(screen.getByRole('switch', { name: expectedSwitch })).toBeVisible();
  });

  test('returns to the list when the talk is deleted', async () => {
    const services = await openEditor(THREE_SECTION_TALK);

    await selectTalkMenuItem(services, 'Test talk', 'Delete');
    await pressDialogButton(services, 'Delete');

    expect(screen.getByText('No talks yet')).toBeVisible();
  });
});

describe('invalid text', () => {
  test('stays in its field, with its error, after the section collapses', async () => {
    await openEditor(THREE_SECTION_TALK);
    await pressButton(/^Body/);
    await enterText('Minimum', '11');

    await pressButton(/^Body/);
    await pressButton(/Check entries/);

    expect(screen.getByLabelText('Minimum')).toHaveDisplayValue('11');
    expect(screen.getByText('The minimum can’t be longer than the planned time.')).toBeVisible();
  });

  test('stays when the user cancels the confirmation on Back', async () => {
    const services = await openEditor(THREE_SECTION_TALK);
    await enterText('Target', 'soon');

    await navigateBack();
    await pressDialogButton(services, 'Cancel');

    expect(screen.getByLabelText('Target')).toHaveDisplayValue('soon');
  });

  test('is discarded when the user accepts the confirmation on Back', async () => {
    const services = await openEditor(THREE_SECTION_TALK);
    await enterText('Title', 'T');
    await enterText('Title', '');

    await navigateBack();
    await pressDialogButton(services, 'Discard');

    expect(screen.getByRole('button', { name: /^Test talk/ })).toBeVisible();
  });

  test('requires a confirmation before Go live', async () => {
    const services = await openEditor(THREE_SECTION_TALK);
    await enterText('Target', 'soon');

    await pressButton('Go live');

    expect(services.dialogs.openDialog.title).toBe('Discard invalid entries?');
  });
});

describe('section list', () => {
  test('disables Add section at five sections on the free tier', async () => {
    await openEditor(buildTalkWithSections(5));

    expect(screen.getByRole('button', { name: 'Add section' })).toBeDisabled();
    expect(screen.getByText('Free talks have up to 5 sections. Pro allows 30.')).toBeVisible();
  });

  test('disables Add section after the thirtieth section on Pro', async () => {
    await openEditor(buildTalkWithSections(29), 'pro');

    await pressButton('Add section');

    expect(screen.getByLabelText('Section name')).toHaveDisplayValue('Section 30');
    expect(screen.getByRole('button', { name: 'Add section' })).toBeDisabled();
    expect(screen.getByText('A talk can have up to 30 sections.')).toBeVisible();
  });

  test('protects the section that a button moves to the end', async () => {
    await openEditor(THREE_SECTION_TALK);
    await pressButton(/^Body/);

    await pressButton('Move down');

    expect(screen.getByRole('button', { name: /^Body/ })).toHaveTextContent(/Protected/);
  });

  test('moves a collapsed section by screen-reader action', async () => {
    const services = await openEditor(THREE_SECTION_TALK);

    fireEvent(screen.getByRole('button', { name: /^Body/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });
    await advanceTime(0);

    const { sections } = await loadStoredTalk(services);
    expect(sections.map(({ name }) => name)).toEqual(['Body', 'Opening', 'Closing']);
  });

  test('removes a section after confirmation', async () => {
    const services = await openEditor(THREE_SECTION_TALK);
    await pressButton(/^Body/);

    await pressButton('Remove section');
    await pressDialogButton(services, 'Remove');

    expect(screen.queryByText('Body')).toBeNull();
  });
});

describe('tiers', () => {
  test('keeps Pro fields through an edit on the free tier', async () => {
    const services = await openEditor(PRO_FIELD_TALK);
    await pressButton(/^Opening/);

    await enterText('Section name', 'Welcome');

    expect(await loadStoredTalk(services)).toMatchObject({
      speakers: PRO_FIELD_TALK.speakers,
      zones: PRO_FIELD_TALK.zones,
      sections: [
        { name: 'Welcome', speakerId: 'host', slideFrom: 1, slideTo: 4, cue: 'Smile' },
        {},
      ],
    });
  });

  test('shows Pro fields as inactive on the free tier', async () => {
    await openEditor(PRO_FIELD_TALK);

    await pressButton(/^Opening/);

    expect(
      screen.getByText('Host · Slides 1–4 Smile Kept, but not used without Pro.'),
    ).toBeVisible();
    expect(screen.queryByLabelText('Cue card')).toBeNull();
  });

  test('shows a talk over the quota as read-only', async () => {
    const newerTalks = ['First', 'Second'].map((id) =>
      buildTalk({ id, title: id, updatedAt: '2027-01-05T09:00:00.000Z' }),
    );
    await renderApp({ talks: [THREE_SECTION_TALK, ...newerTalks] });

    await pressButton(/^Test talk/);

    expect(screen.getByText(/^Only your 2 most recently edited talks/)).toBeVisible();
    expect(screen.getByLabelText('Title')).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Go live' })).toBeEnabled();
  });

  test('shows an archived talk as read-only until it is unarchived', async () => {
    const services = await openEditor(THREE_SECTION_TALK);
    await selectTalkMenuItem(services, 'Test talk', 'Archive');
    expect(screen.getByLabelText('Title')).toBeDisabled();

    await pressButton('Unarchive');

    expect(screen.getByLabelText('Title')).toBeEnabled();
  });
});

describe('speakers and slides', () => {
  test('totals the sections of a new speaker', async () => {
    await openEditor(THREE_SECTION_TALK, 'pro');
    await pressButton(/^Body/);
    await pressButton('Add speakers');
    await pressButton('Add speaker');
    await enterText('Name of speaker 1', 'Guest');
    await navigateBack();

    await pressElement('radio', 'Guest');

    expect(screen.getByLabelText('Guest · 10:00')).toBeVisible();
    expect(screen.getByLabelText('No speaker · 7:00')).toBeVisible();
  });

  test('removes a speaker after confirmation', async () => {
    const services = await openEditor(PRO_FIELD_TALK, 'pro');
    await pressButton('Speakers');

    await pressButton('Remove Host');
    await pressDialogButton(services, 'Remove');

    expect(screen.getByText('No speakers yet')).toBeVisible();
  });

  test('warns of overlapping slide ranges', async () => {
    await openEditor(PRO_FIELD_TALK, 'pro');
    await pressButton(/^Body/);

    await enterText('First slide', '4');

    expect(screen.getByText('These slides overlap with “Opening”.')).toBeVisible();
    expect(screen.getByRole('button', { name: /^Opening/ })).toHaveTextContent(/Slides overlap/);
  });
});

describe('zones', () => {
  test('plays a haptic pattern when it is chosen', async () => {
    const services = await openEditor(ONE_WARNING_TALK, 'pro');
    await pressButton(/^Zones/);

    await pressElement('radio', 'Long');

    expect(services.haptics.playedPatterns).toEqual(['long']);
  });

  test('previews a readable countdown on the chosen colour', async () => {
    await openEditor(ONE_WARNING_TALK, 'pro');
    await pressButton(/^Zones/);
    await pressButton(/Amber/);

    await pressElement('radio', 'Navy');

    expect(screen.getByLabelText('Preview: Wrap up, 4:15 left')).toHaveStyle({
      backgroundColor: '#172554',
    });
    expect(screen.getByText('4:15')).toHaveStyle({ color: '#FFFFFF' });
  });

  test.each([
    ['Remove warning 1', 'Remove', DEFAULT_ZONES.slice(0, 1)],
    ['Reset to default', 'Reset', DEFAULT_ZONES],
  ])('%s applies after confirmation', async (label, confirmLabel, expectedZones) => {
    const services = await openEditor(PRO_FIELD_TALK, 'pro');
    await pressButton(/^Zones/);

    await pressButton(label);
    await pressDialogButton(services, confirmLabel);

    expect((await loadStoredTalk(services)).zones).toEqual(expectedZones);
  });

  test('warns of a fixed time that exceeds the target', async () => {
    await openEditor(PRO_FIELD_TALK, 'pro');
    await pressButton(/^Zones/);

    await enterText('Time left', '6');

    expect(screen.getByRole('alert')).toHaveTextContent(/^The talk is only 5:00 long/);
  });
});

describe('Smart Fit', () => {
  async function enterNewTarget(text) {
    await pressButton('Smart Fit');
    await enterText('New target', text);
  }

  test('previews the old and new time of each section', async () => {
    await openEditor(THREE_SECTION_TALK, 'pro');

    await enterNewTarget('15');

    expect(screen.getByLabelText('Opening: stays at 5:00')).toBeVisible();
    expect(screen.getByLabelText('Body: from 10:00 to 8:00')).toBeVisible();
  });

  test('applies the target and shortens only the flexible section', async () => {
    const services = await openEditor(THREE_SECTION_TALK, 'pro');
    await enterNewTarget('900s');

    await pressButton('Apply');

    expect(await loadStoredTalk(services)).toMatchObject({
      targetSec: 900,
      sections: [{ plannedSec: 300 }, { plannedSec: 480, minSec: 300 }, { plannedSec: 120 }],
    });
  });

  test('replaces the text of a field that was being edited', async () => {
    await openEditor(THREE_SECTION_TALK, 'pro');
    await enterText('Target', '20');
    await enterNewTarget('15');

    await pressButton('Apply');

    expect(screen.getByLabelText('Target')).toHaveDisplayValue('15:00');
  });

  test('refuses a target below the minimum', async () => {
    const services = await openEditor(THREE_SECTION_TALK, 'pro');
    await enterNewTarget('600s');

    await pressButton('Apply');

    expect(screen.getByText('Target too short; minimum is 12:00')).toBeVisible();
    expect(await loadStoredTalk(services)).toEqual(THREE_SECTION_TALK);
  });

  test('refuses a longer target when no section is flexible', async () => {
    await openEditor(buildTalk({ sections: [buildSection({ fixed: true })] }), 'pro');

    await enterNewTarget('5');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Every section is fixed or protected/);
    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });

  test('changes nothing on Cancel', async () => {
    const services = await openEditor(THREE_SECTION_TALK, 'pro');
    await enterNewTarget('15');

    await pressButton('Cancel');

    expect(screen.getByLabelText('Target')).toHaveDisplayValue('17:00');
    expect(await loadStoredTalk(services)).toEqual(THREE_SECTION_TALK);
  });

  test('leaves a fixed-time warning unchanged', async () => {
    await openEditor(ONE_WARNING_TALK, 'pro');
    await pressButton(/^Zones/);
    await pressElement('radio', 'Fixed time');
    await enterText('Time left', '5');
    await navigateBack();

    await enterNewTarget('15');
    await pressButton('Apply');

    await pressButton(/^Zones/);
    expect(screen.getByLabelText('Preview: In time, 15:00 left')).toBeVisible();
    expect(screen.getByLabelText('Preview: Wrap up, 5:00 left')).toBeVisible();
  });
});
