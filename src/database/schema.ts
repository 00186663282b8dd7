import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { RunOutcome } from '../domain/results/getRunOutcome';
import type { RunState } from '../domain/results/getRunResult';
import type { PreflightResult, RecoveryDecision, RunMode, RunSource } from '../domain/run/Run';
import type { RunAnchor } from '../domain/run/RunAnchor';
import type { RunEvent } from '../domain/run/RunEvent';
import type { RunPlan } from '../domain/run/RunPlan';
import type { Zone } from '../domain/talk/Talk';

// These tables type the queries. The migrations define the keys, references and indexes.

export const talks = sqliteTable('talks', {
  id: text('id').notNull(),
  title: text('title').notNull(),
  targetSec: integer('target_sec').notNull(),
  protectedEndingSectionId: text('protected_ending_section_id'),
  autoAdvance: integer('auto_advance', { mode: 'boolean' }).notNull(),
  zones: text('zones', { mode: 'json' }).$type<Zone[]>().notNull(),
  isArchived: integer('is_archived', { mode: 'boolean' }).notNull(),
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
});

export const sections = sqliteTable('sections', {
  talkId: text('talk_id').notNull(),
  id: text('id').notNull(),
  order: integer('sort_order').notNull(),
  name: text('name').notNull(),
  plannedSec: integer('planned_sec').notNull(),
  minSec: integer('min_sec').notNull(),
  fixed: integer('fixed', { mode: 'boolean' }).notNull(),
  priority: integer('priority').notNull(),
  speakerId: text('speaker_id'),
  slideFrom: integer('slide_from'),
  slideTo: integer('slide_to'),
  cue: text('cue'),
});

export const speakers = sqliteTable('speakers', {
  talkId: text('talk_id').notNull(),
  id: text('id').notNull(),
  order: integer('sort_order').notNull(),
  name: text('name').notNull(),
  colour: text('colour').notNull(),
});

export const runs = sqliteTable('runs', {
  id: text('id').notNull(),
  talkId: text('talk_id'),
  mode: text('mode').$type<RunMode>().notNull(),
  source: text('source').$type<RunSource>().notNull(),
  isPartial: integer('is_partial', { mode: 'boolean' }).notNull(),
  startedAt: text('started_at').notNull(),
  abandonedAtMs: integer('abandoned_at_ms'),

  // Derived from `plan` and `events` at each write, so that lists and statistics parse neither.
  title: text('title').notNull(),
  state: text('state').$type<RunState>().notNull(),
  outcome: text('outcome').$type<RunOutcome>().notNull(),
  durationSec: integer('duration_sec').notNull(),
  targetSec: integer('target_sec').notNull(),
  /** `deltaSec` by section id, for the sections that pass `isSectionSample`. */
  sectionDeltas: text('section_deltas', { mode: 'json' }).$type<Record<string, number>>().notNull(),

  anchor: text('anchor', { mode: 'json' }).$type<RunAnchor>(),
  preflight: text('preflight', { mode: 'json' }).$type<PreflightResult>(),
  recoveryPlans: text('recovery_plans', { mode: 'json' }).$type<RecoveryDecision[]>().notNull(),
  plan: text('plan', { mode: 'json' }).$type<RunPlan>().notNull(),
  events: text('events', { mode: 'json' }).$type<RunEvent[]>().notNull(),
});

/** Device state that is not part of a backup, as one JSON value per key. */
export const keyValues = sqliteTable('key_values', {
  key: text('key').notNull(),
  value: text('value', { mode: 'json' }).notNull(),
});
