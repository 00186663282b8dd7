import { createRunEvent } from '../../src/domain/run/createRunEvent';
import { getCurrentZone } from '../../src/domain/run/getCurrentZone';
import { getDueSignal } from '../../src/domain/run/getDueSignal';
import { getRunProgress } from '../../src/domain/run/getRunProgress';
import { getTickDelayMs } from '../../src/domain/run/getTickDelayMs';
import { getUndoableEvent } from '../../src/domain/run/getUndoableEvent';
import { formatCountdown } from '../../src/domain/time/formatCountdown';
import { getIntervalMs } from '../../src/domain/time/getIntervalMs';
import { decodeWatchMessage } from '../../src/domain/watch/decodeWatchMessage';
import countdownFixture from '../../watch/fixtures/countdown.json';
import eventFixture from '../../watch/fixtures/events.json';
import intervalFixture from '../../watch/fixtures/intervals.json';
import messageFixture from '../../watch/fixtures/messages.json';
import progressFixture from '../../watch/fixtures/progress.json';
import signalFixture from '../../watch/fixtures/signals.json';
import syncFixture from '../../watch/fixtures/sync.json';
import { createFakeCoreDriver } from '../support/createFakeCoreDriver';

test.each(countdownFixture.cases)('countdown: $name', ({ remainingMs, expected }) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

test.each(intervalFixture.cases)('intervals: $name', ({ earlier, later, expected }) => {
  expect(getIntervalMs(earlier, later)).toBe(expected);
});

test.each(progressFixture.cases)('progress: $name', ({ plan, events, atMs, expected }) => {
  const runPlan = progressFixture.plans[plan];

  const progress = getRunProgress(runPlan, events, atMs);

  expect({
    ...progress,
    zoneLevel: getCurrentZone(runPlan.zones, progress.remainingMs).level,
    undoableEventId: getUndoableEvent(progress, atMs)?.id ?? null,
    tickDelayMs: getTickDelayMs(runPlan, progress),
  }).toMatchObject(expected);
});

test.each(eventFixture.cases)('events: $name', ({ plan, events, command, id, atMs, expected }) => {
  const event = createRunEvent(eventFixture.plans[plan], events, command, { id, atMs });

  expect({ event }).toMatchObject({ event: expected });
});

test.each(signalFixture.cases)('signals: $name', ({ plan, previous, current, expected }) => {
  const runPlan = signalFixture.plans[plan];

  const signal = getDueSignal(
    runPlan,
    getRunProgress(runPlan, previous.events, previous.atMs),
    getRunProgress(runPlan, current.events, current.atMs),
  );

  expect({ signal }).toMatchObject({ signal: expected });
});

test.each(messageFixture.cases)('messages: $name', ({ text, paddingByteCount = 0, expected }) => {
  const result = decodeWatchMessage(text + ' '.repeat(paddingByteCount));

  expect(result.message?.type ?? result.reason).toBe(expected);
});

test.each(syncFixture.cases)('sync: $name', ({ steps }) => {
  const handleRequest = createFakeCoreDriver();

  const responses = steps.map(({ request }) => {
    const response = handleRequest({ ...request, message: JSON.stringify(request.message) });
    const sent = response.sent.map((entry) => ({ ...entry, message: JSON.parse(entry.message) }));
    return { ...response, sent };
  });

  expect(responses).toMatchObject(steps.map(({ expected = {} }) => expected));
});
