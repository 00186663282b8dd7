import { buildEvent, buildRun, buildSection, buildTalk } from '../../../test/support/builders';
import { getRunProgress } from './getRunProgress';
import { getAcknowledgedOverrunSec, shouldOfferRecovery } from './shouldOfferRecovery';

const talk = buildTalk({ sections: ['a', 'b'].map((id) => buildSection({ id, plannedSec: 60 })) });
const dismissal = { createdAtMs: 180_000, cuts: [], accepted: false, remainingOverrunSec: 120 };

test.each([
  [29, false],
  [30, true],
])('%i s after a minute is added to a dismissed overrun, returns %s', (delaySec, expected) => {
  const events = [buildEvent('adjustTarget', 190_000, { deltaSec: 60 })];
  const run = buildRun({ talk, events, recoveryPlans: [dismissal] });

  const progress = getRunProgress(run.plan, events, 190_000 + delaySec * 1000);

  expect(shouldOfferRecovery(progress, getAcknowledgedOverrunSec(run))).toBe(expected);
});
