import type { RunEvent, SectionCut } from './RunEvent';
import type { RunPlan } from './RunPlan';

export const RUN_MODES = ['live', 'practice'] as const;
export const RUN_SOURCES = ['phone', 'watch'] as const;

export type RunMode = (typeof RUN_MODES)[number];
export type RunSource = (typeof RUN_SOURCES)[number];

export const PREFLIGHT_CHECKS = ['visual', 'haptic', 'audio'] as const;
export type PreflightCheck = (typeof PREFLIGHT_CHECKS)[number];

/** `null` marks a check that was skipped. */
export type PreflightResult = Record<PreflightCheck, boolean | null>;

export type RecoveryDecision = {
  /** In `atMs`. */
  createdAtMs: number;
  cuts: SectionCut[];
  accepted: boolean;
  /** The projected overrun that remained after the decision. */
  remainingOverrunSec: number;
};

/** State, marks and results are derived from `plan` and `events`. */
export type Run = {
  id: string;
  /** `null` for a Quick start and after the talk is deleted. */
  talkId: string | null;
  mode: RunMode;
  source: RunSource;
  /** True for a rehearsal of only some of the talk's sections. */
  isPartial: boolean;
  startedAt: string;
  plan: RunPlan;
  events: RunEvent[];
  recoveryPlans: RecoveryDecision[];
  preflight: PreflightResult | null;
  /** The `atMs` of the last activity of an abandoned run. An `end` event takes precedence. */
  abandonedAtMs: number | null;
};
