import { buildSection, buildTalk } from './builders';
import { renderApp } from './renderApp';
import { startTalk } from './runActions';

/** Sections of 5:00, 8:00 and 2:00. */
export const PITCH = buildTalk({
  targetSec: 900,
  protectedEndingSectionId: 'Closing',
  speakers: [
    { id: 'first', name: 'Speaker 1', colour: '#3B4FD8' },
    { id: 'second', name: 'Speaker 2', colour: '#C2410C' },
  ],
  sections: [
    buildSection({
      id: 'Intro',
      plannedSec: 300,
      speakerId: 'first',
      slideFrom: 1,
      slideTo: 5,
      cue: 'Smile.',
    }),
    buildSection({
      id: 'Demo',
      plannedSec: 480,
      minSec: 300,
      speakerId: 'second',
      slideFrom: 6,
      slideTo: 9,
    }),
    buildSection({ id: 'Closing', plannedSec: 120 }),
  ],
});

export async function startPitch({ talkFields, ...options } = {}) {
  const services = await renderApp({
    tier: 'pro',
    talks: [{ ...PITCH, ...talkFields }],
    ...options,
  });
  await startTalk(services);
  return services;
}
