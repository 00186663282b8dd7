import { z } from 'zod';
import { ZONE_LEVELS } from '../run/RunPlan';
import { LANGUAGES } from '../settings/Settings';
import { ZONE_HAPTIC_PATTERNS } from '../talk/Talk';

export const PROTOCOL_VERSION = 1;

/** Decodes an absent field as `null`, because Swift's encoder omits `nil`. */
function allowNull<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return schema.nullable().default(null);
}

const idSchema = z.string().min(1);
const secondsSchema = z.int().min(0).max(1_000_000);
const millisecondsSchema = z.int().min(0).max(1e14);
const revisionSchema = millisecondsSchema;
const talkVersionSchema = z.object({ talkId: idSchema, version: z.string() });
const hapticPatternSchema = z.enum([...ZONE_HAPTIC_PATTERNS, 'sectionEnd', 'handoff', 'timeUp']);

export const runPlanSchema = z.object({
  title: z.string(),
  targetSec: secondsSchema,
  protectedEndingSectionId: allowNull(idSchema),
  autoAdvance: z.boolean(),
  hasFinishTime: z.boolean(),
  sections: z
    .array(
      z.object({
        id: idSchema,
        name: z.string(),
        plannedSec: secondsSchema.min(1),
        minSec: secondsSchema,
        fixed: z.boolean(),
        priority: z.int(),
        speaker: allowNull(z.string()),
        slideFrom: allowNull(z.int()),
        slideTo: allowNull(z.int()),
        cue: allowNull(z.string()),
      }),
    )
    .min(1),
  zones: z
    .array(
      z.object({
        remainingSec: secondsSchema,
        colour: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
        hapticPattern: z.enum(ZONE_HAPTIC_PATTERNS),
        level: z.enum(ZONE_LEVELS),
      }),
    )
    .min(1),
});

const eventBaseSchema = z.object({
  id: idSchema,
  atMs: millisecondsSchema,
  elapsedMs: millisecondsSchema,
});

export const runEventSchema = z.discriminatedUnion('action', [
  eventBaseSchema.extend({ action: z.enum(['pause', 'resume', 'end']) }),
  eventBaseSchema.extend({ action: z.enum(['next', 'skip']), sectionId: idSchema }),
  eventBaseSchema.extend({
    action: z.literal('adjustTarget'),
    deltaSec: z.int().min(-1_000_000).max(1_000_000),
  }),
  eventBaseSchema.extend({
    action: z.literal('applyCuts'),
    cuts: z.array(z.object({ sectionId: idSchema, fromSec: secondsSchema, toSec: secondsSchema })),
  }),
  eventBaseSchema.extend({ action: z.literal('undo'), eventIds: z.array(idSchema) }),
]);

const stateSchema = z.object({
  type: z.literal('state'),
  revision: revisionSchema,
  wipeRevision: revisionSchema,
  isSelected: z.boolean(),
  language: allowNull(z.enum(LANGUAGES)),
  hasAdvancedControls: z.boolean(),
  hapticPatterns: z.object({
    sectionEnd: hapticPatternSchema,
    handoff: hapticPatternSchema,
    timeUp: hapticPatternSchema,
  }),
  talks: z.array(talkVersionSchema),
  activeRunId: allowNull(idSchema),
});

const statusSchema = z.object({
  type: z.literal('status'),
  revision: revisionSchema,
  talks: z.array(talkVersionSchema),
  runs: z.array(z.object({ runId: idSchema, eventCount: z.int().min(0) })),
});

const talkSnapshotSchema = runPlanSchema.extend({
  type: z.literal('snapshot'),
  ...talkVersionSchema.shape,
  runId: z.null().default(null),
});

const runSnapshotSchema = talkSnapshotSchema.extend({
  talkId: allowNull(idSchema),
  runId: idSchema,
  revision: revisionSchema,
  startedAtMs: millisecondsSchema,
  atMs: millisecondsSchema,
  events: z.array(runEventSchema),
});

/** A message of docs/watch-protocol.md, without its `protocolVersion`. */
export const watchMessageSchema = z.union([
  z.discriminatedUnion('type', [
    stateSchema,
    statusSchema,
    z.object({ type: z.literal('ack'), runId: idSchema, eventIds: z.array(idSchema) }),
    z.object({ type: z.literal('runRemoval'), runId: idSchema }),
    z.object({ type: z.literal('ping'), pingId: idSchema, runId: allowNull(idSchema) }),
    z.object({
      type: z.literal('pong'),
      pingId: idSchema,
      wallMs: millisecondsSchema,
      atMs: allowNull(millisecondsSchema),
    }),
    z.object({ type: z.literal('hapticTest') }),
  ]),
  z.object({ type: z.literal('control'), runId: idSchema }).and(runEventSchema),
  runSnapshotSchema,
  talkSnapshotSchema,
]);

export type WatchMessage = z.infer<typeof watchMessageSchema>;
export type MessageOfType<Type extends WatchMessage['type']> = Extract<
  WatchMessage,
  { type: Type }
>;
export type TalkSnapshot = z.infer<typeof talkSnapshotSchema>;
export type RunSnapshot = z.infer<typeof runSnapshotSchema>;
export type TalkVersion = z.infer<typeof talkVersionSchema>;
