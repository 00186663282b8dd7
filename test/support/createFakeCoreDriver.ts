import { FakeWatchCore } from '../../dev/fakes/FakeWatchCore';
import { createEmptyWatchStorage } from '../../dev/fakes/WatchStorage';
import { encodeWatchMessage } from '../../src/domain/watch/encodeWatchMessage';
import { getQueueKey } from '../../src/domain/watch/getQueueKey';

function describeRun(core) {
  const run = core.getCurrentRun();
  if (!run) return null;
  const { state, remainingMs, sectionIndex, marks } = core.getProgress(run);
  return {
    runId: run.runId,
    state,
    atMs: core.getAtMs(run),
    remainingMs,
    sectionIndex,
    marks,
    canUndo: core.canUndo(run),
    eventIds: run.events.map((event) => event.id),
  };
}

/** Returns a handler for the test driver requests of docs/watch-protocol.md. */
export function createFakeCoreDriver() {
  let request, effects, core;
  let storage = createEmptyWatchStorage();

  function restartCore(storedState) {
    storage = JSON.parse(JSON.stringify(storedState));
    core = new FakeWatchCore(storage, {
      getReading: () => request.reading,
      createId: () => request.id,
      sendMessage: (message) =>
        effects.sent.push({ message: encodeWatchMessage(message), queueKey: getQueueKey(message) }),
      playHapticPattern: (pattern) => (effects.hapticPattern = pattern),
    });
  }

  const inputHandlers = {
    connect: () => core.connect(),
    dismiss: () => core.dismissEndedRuns(),
    tick: () => core.tick(),
    start: () => core.startTalk(request.talkId),
    command: () => core.runCommand(request.action),
    receive: () => core.receiveMessage(request.message),
    restart: () => restartCore(storage),
    reset: () => restartCore(createEmptyWatchStorage()),
    read: () => {},
  };

  return function handleRequest(nextRequest) {
    request = nextRequest;
    effects = { sent: [], hapticPattern: null };
    if (!core) restartCore(storage);
    inputHandlers[request.input]();
    return {
      ...effects,
      talkIds: core.getTalks().map((talk) => talk.talkId),
      storedRunIds: storage.runs.map((run) => run.runId),
      language: storage.phoneState?.language ?? null,
      hasAdvancedControls: storage.phoneState?.hasAdvancedControls ?? false,
      requiredUpdate: storage.requiredUpdate,
      run: describeRun(core),
    };
  };
}
