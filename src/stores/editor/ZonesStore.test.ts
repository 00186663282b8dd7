import { buildTalk } from '../../../test/support/builders';
import { createEditedTalk } from '../../../test/support/createEditedTalk';
import { DEFAULT_ZONES } from '../../domain/talk/defaultZones';
import { ZonesStore } from './ZonesStore';

const SIGNAL = { colour: '#FFC233', hapticPattern: 'short' };

/** Creates the store of a ten-minute talk with one warning at `threshold`. */
async function createStore(threshold = { remainingPct: 25 }) {
  const zones = [DEFAULT_ZONES[0], { ...threshold, ...SIGNAL }];
  const { editedTalk, createId } = await createEditedTalk(buildTalk({ targetSec: 600, zones }));
  const store = new ZonesStore(editedTalk, createId);
  return { store, editedTalk, editor: store.warningEditors[0] };
}

test.each([
  [{ remainingPct: 25 }, '40 %', { remainingPct: 40 }],
  [{ remainingPct: 25 }, '100', { remainingPct: 25 }],
  [{ remainingPct: 25 }, '0', { remainingPct: 25 }],
  [{ remainingSec: 60 }, '90s', { remainingSec: 90 }],
  [{ remainingSec: 60 }, 'soon', { remainingSec: 60 }],
])('with threshold %j, text %j stores %j', async (threshold, text, expectedThreshold) => {
  const { editor, editedTalk } = await createStore(threshold);

  editor.draft.setText('amount', text);

  expect(editedTalk.talk.zones[1]).toEqual({ ...expectedThreshold, ...SIGNAL });
});

test.each([
  [{ remainingPct: 25 }, 'seconds', { remainingSec: 150 }],
  [{ remainingSec: 60 }, 'percent', { remainingPct: 10 }],
  [{ remainingSec: 900 }, 'percent', { remainingPct: 99 }],
])('converts threshold %j to %s as %j', async (threshold, unit, expectedThreshold) => {
  const { editor, editedTalk } = await createStore(threshold);

  editor.setUnit(unit, 600);

  expect(editedTalk.talk.zones[1]).toEqual({ ...expectedThreshold, ...SIGNAL });
});

test('adds warnings at unused thresholds, up to three', async () => {
  const { store, editedTalk } = await createStore();

  store.addWarning();
  store.addWarning();
  store.addWarning();

  expect(editedTalk.talk.zones.map((zone) => zone.remainingPct)).toEqual([100, 25, 10, 50]);
});

test('keeps invalid text with its warning when an earlier warning is removed', async () => {
  const { store, editor } = await createStore();
  store.addWarning();
  store.warningEditors[1].draft.setText('amount', '200');

  store.removeWarning(editor.key);

  expect(store.warningEditors.map(({ draft }) => draft.texts.amount)).toEqual(['200']);
});

test('resets the base colour and the warnings', async () => {
  const { store, editedTalk } = await createStore({ remainingSec: 60 });
  store.setBaseColour('#000000');

  store.resetZones();

  expect(editedTalk.talk.zones).toEqual(DEFAULT_ZONES);
});
