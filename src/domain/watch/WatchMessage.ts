import { z } from 'zod';
import { allowNull, millisecondsSchema, runEventSchema, runPlanSchema } from '../run/runSchemas';
import { LANGUAGES } from '../settings/Settings';
import { ZONE_HAPTIC_PATTERNS } from '../talk/Talk';
import { idSchema } from '../talk/talkSchemas';

export const PROTOCOL_VERSION = 1;

const revisionSchema = millisecondsSchema;
const talkVersionSchema = z.object({ talkId: idSchema, version: z.string() });
const hapticPatternSchema = z.enum([...ZONE_HAPTIC_PATTERNS, 'sectionEnd', 'handoff', 'timeUp']);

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
