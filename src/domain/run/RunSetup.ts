import type { TalkContent } from '../talk/createTalkContent';
import type { Run } from './Run';

/** The choices made before Start. */
export type RunSetup = Pick<Run, 'talkId' | 'mode' | 'isPartial' | 'preflight'> & {
  talk: TalkContent;
  /** With a finish time, the target is the time left at Start. `shouldFit` applies Smart Fit. */
  finishTime: { wallMs: number; shouldFit: boolean } | null;
};

export function createRunSetup(fields: Pick<RunSetup, 'talk'> & Partial<RunSetup>): RunSetup {
  return {
    talkId: null,
    mode: 'live',
    isPartial: false,
    preflight: null,
    finishTime: null,
    ...fields,
  };
}
