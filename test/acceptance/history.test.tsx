import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { buildEvent, buildSection, buildSpeaker, buildTalk } from '../support/builders';
import { buildRunSeries } from '../support/buildRunSeries';
import { getHistoryRows, openHistory, openNewestResult } from '../support/historyActions';
import { loadStoredTalks } from '../support/loadStoredTalks';
import { renderApp } from '../support/renderApp';
import { getTimerText } from '../support/runActions';
import { startQuickStart } from '../support/startQuickStart';
import {
  advanceTime,
  navigateBack,
  pressButton,
  pressDialogButton,
  pressElement,
} from '../support/userActions';

const talk = buildTalk({
  title: 'Pitch',
  speakers: ['Host', 'Guest'].map((name) => buildSpeaker({ id: name, name })),
  sections: [
    buildSection({ id: 'Intro', plannedSec: 60, speakerId: 'Host' }),
    buildSection({ id: 'Demo', plannedSec: 180, speakerId: 'Guest' }),
    buildSection({ id: 'Ask', plannedSec: 60, speakerId: 'Host' }),
  ],
});
const keynote = buildTalk({ id: 'keynote', title: 'Keynote' });

function buildSeed(tier, fieldsByRun) {
  const runs = buildRunSeries(fieldsByRun.map((fields) => ({ talk, ...fields })));
  return { tier, talks: [talk, keynote], runs };
}

const LONG_DEMO_REHEARSALS = [250, 180, 230, 240].map((demoSec) => ({
  actualSecs: [60, demoSec, 60],
  mode: 'practice',
}));

describe('History', () => {
  test('lists the three newest of four results without Pro', async () => {
    await openHistory(buildSeed('free', LONG_DEMO_REHEARSALS));

    const durations = screen.getAllByText(/^\d:\d\d$/).map((text) => text.props.children);
    expect(durations).toEqual(['6:00', '5:50', '5:00']);
  });

  test('lists all four results after Pro is bought', async () => {
    await openHistory(buildSeed('free', LONG_DEMO_REHEARSALS));

    await pressButton('1 more result with Pro');
    await pressButton('Buy Pro');
    await pressButton('Done');

    expect(getHistoryRows()).toHaveLength(4);
  });

  test('does not list a run in progress', async () => {
    await startQuickStart(5);
    await navigateBack();

    await pressButton('History');

    expect(screen.getByText('No results yet')).toBeOnTheScreen();
  });

  test('filters by talk and mode', async () => {
    const fieldsByRun = [{ actualSecs: [60, 200, 60] }, { mode: 'practice' }, { talk: keynote }];
    const services = await openHistory(buildSeed('pro', fieldsByRun));

    await pressButton('All talks');
    await pressDialogButton(services, 'Pitch');
    await pressElement('radio', 'Live');

    expect(screen.getByRole('button', { name: /2026/ })).toHaveTextContent(/^Pitch5:20/);
  });

  test('loads the next page at the end of the list', async () => {
    await openHistory(buildSeed('pro', Array(120).fill({})));

    fireEvent(screen.UNSAFE_getAllByType(FlatList).at(-1), 'endReached');
    await advanceTime(0);

    expect(screen.UNSAFE_getAllByType(FlatList).at(-1).props.data).toHaveLength(100);
  });

  test('loads again after a failure', async () => {
    const services = await renderApp(buildSeed('pro', [{}]));
    services.sqlDriver.shouldFail = () => true;
    await pressButton('History');
    services.sqlDriver.shouldFail = () => false;

    await pressButton('Try again');

    expect(getHistoryRows()).toHaveLength(1);
  });
});

describe('Results', () => {
  test('returns to History at Done', async () => {
    await openNewestResult(buildSeed('free', [{}]));

    await pressButton('Done');

    expect(getHistoryRows()).toHaveLength(1);
  });

  test('opens the current version of the talk at Run again', async () => {
    await openNewestResult(buildSeed('free', [{ talk: { ...talk, targetSec: 900 } }]));

    await pressButton('Run again');

    expect(getTimerText()).toBe('5:00');
  });

  test('removes the result from History at Discard', async () => {
    const services = await openNewestResult(buildSeed('free', [{}]));

    await pressButton('Discard result');
    await pressDialogButton(services, 'Discard');

    expect(screen.getByText('No results yet')).toBeOnTheScreen();
  });

  test('totals the sections of each speaker', async () => {
    await openNewestResult(buildSeed('pro', [{ actualSecs: [70, 180, 75] }]));

    expect(screen.getByText('2:25 of 2:00')).toBeOnTheScreen();
  });

  const endEvent = buildEvent('end', 290_000);
  const cuts = [{ sectionId: 'Demo', fromSec: 180, toSec: 120 }];

  test.each([
    [/Cut to 2:00/, { events: [buildEvent('applyCuts', 1000, { cuts }), endEvent] }],
    [
      /target changed from 5:00 to 4:00/,
      { events: [buildEvent('adjustTarget', 1000, { deltaSec: -60 }), endEvent] },
    ],
    [/^Interrupted$/, { events: [endEvent] }],
    [/Auto-advanced sections/, { talk: { ...talk, autoAdvance: true }, events: [endEvent] }],
    [/Pitch · Partial rehearsal/, { mode: 'practice', isPartial: true }],
    [/started on the watch/, { source: 'watch' }],
    [/Failed in Preflight: Tone$/, { preflight: { visual: true, haptic: null, audio: false } }],
  ])('shows the remark %s on a run to which it applies', async (expectedText, fields) => {
    await openNewestResult(buildSeed('pro', [fields]));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the coach', () => {
  test('uses only this run without Pro', async () => {
    await openNewestResult(buildSeed('free', LONG_DEMO_REHEARSALS));

    expect(screen.getByText('“Demo” took 4:00 instead of 3:00.')).toBeOnTheScreen();
    expect(screen.queryByText('Likely length')).not.toBeOnTheScreen();
  });

  test('names a section that runs long repeatedly', async () => {
    await openNewestResult(buildSeed('pro', LONG_DEMO_REHEARSALS));

    expect(
      screen.getByText('“Demo” ran long in 3 of its last 4 runs, usually by 1:00.'),
    ).toBeOnTheScreen();
  });

  test('shows the likely finish range', async () => {
    await openNewestResult(buildSeed('pro', LONG_DEMO_REHEARSALS));

    expect(screen.getByText('5:00–6:10')).toBeOnTheScreen();
  });
});

describe('rehearsal times', () => {
  async function openRehearsalTimes(tier, fieldsByRun) {
    const services = await openNewestResult(buildSeed(tier, fieldsByRun));
    await pressButton('Use my rehearsal times');
    return services;
  }

  async function loadPlannedSecs(services) {
    const talks = await loadStoredTalks(services);
    return talks.find(({ id }) => id === talk.id).sections.map((section) => section.plannedSec);
  }

  test('lead to the upgrade prompt without Pro', async () => {
    await openRehearsalTimes('free', LONG_DEMO_REHEARSALS);

    expect(screen.getByRole('button', { name: 'Buy Pro' })).toBeOnTheScreen();
  });

  test('are previewed without changing the talk', async () => {
    const services = await openRehearsalTimes('pro', LONG_DEMO_REHEARSALS);

    expect(screen.getByLabelText('Demo: from 3:00 to 3:55')).toBeOnTheScreen();
    expect(await loadPlannedSecs(services)).toEqual([60, 180, 60]);
  });

  test('become the plan at Apply', async () => {
    const services = await openRehearsalTimes('pro', LONG_DEMO_REHEARSALS);

    await pressButton('Apply to talk');

    expect(await loadPlannedSecs(services)).toEqual([60, 235, 60]);
  });

  test('can be fitted to the target', async () => {
    const services = await openRehearsalTimes('pro', LONG_DEMO_REHEARSALS);

    await pressElement('switch', 'Fit to the 5:00 target');
    await pressButton('Apply to talk');

    expect(await loadPlannedSecs(services)).toEqual([50, 200, 50]);
  });

  test('cannot be applied with a fit that fails', async () => {
    await openRehearsalTimes('pro', [{ actualSecs: [120, 480, 120] }]);

    await pressElement('switch', 'Fit to the 5:00 target');

    expect(screen.getByRole('alert')).toHaveTextContent(/need at least 6:00/);
    expect(screen.getByRole('button', { name: 'Apply to talk' })).toBeDisabled();
  });
});

describe('Statistics', () => {
  async function openStatistics(tier) {
    const liveRuns = [{ actualSecs: [60, 170, 60] }, { actualSecs: [60, 190, 60] }];
    const services = await openHistory(buildSeed(tier, [...LONG_DEMO_REHEARSALS, ...liveRuns]));
    await pressButton('Statistics');
    return services;
  }

  test('leads to the upgrade prompt without Pro', async () => {
    await openStatistics('free');

    expect(screen.getByRole('button', { name: 'Buy Pro' })).toBeOnTheScreen();
  });

  test('shows the on-time rate without rehearsals', async () => {
    await openStatistics('pro');

    expect(screen.getByText('50%')).toBeOnTheScreen();
  });

  test('shows the average difference of each section', async () => {
    await openStatistics('pro');

    const averages = screen
      .getAllByLabelText(/^On time$| over$/)
      .map((text) => text.props.children);
    expect(averages).toEqual(['0:00', '+0:30', '0:00']);
  });

  test('offers no figures for a talk without runs', async () => {
    const services = await openStatistics('pro');

    await pressButton('All talks');
    await pressDialogButton(services, 'Keynote');

    expect(screen.getByText('No statistics yet')).toBeOnTheScreen();
  });

  test('describes the trend in text', async () => {
    await openStatistics('pro');

    expect(screen.getByText(/^4 of the last 6 runs went over/)).toHaveTextContent(
      /oldest ended at \+1:10 and the newest at \+0:10/,
    );
  });
});
