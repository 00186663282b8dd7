import { z } from 'zod';
import { TIER_LIMITS } from '../entitlement/tierRules';
import { RUN_MODES, RUN_SOURCES } from '../run/Run';
import { runEventSchema, runPlanSchema } from '../run/runSchemas';
import { MAX_DURATION_SEC } from '../talk/Talk';
import { idSchema, sectionSchema, speakerSchema, talkContentSchema } from '../talk/talkSchemas';

const { maxSectionCount } = TIER_LIMITS.pro;

/** Normalised to UTC, because the database sorts timestamps as text. */
const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((timestamp) => new Date(timestamp).toISOString())
  .pipe(z.iso.datetime());

const millisecondsSchema = z.number().min(0).max(Number.MAX_SAFE_INTEGER);

/** The target of a partial run is the sum of its sections, which can exceed any talk's target. */
const runSecondsSchema = z
  .int()
  .min(0)
  .max(maxSectionCount * MAX_DURATION_SEC);

/** The records are validated afterwards, in chunks. */
const recordListSchema = z.custom<unknown[]>(Array.isArray);

export const backupFileSchema = z.object({
  exportedAt: timestampSchema,
  talks: recordListSchema,
  sections: recordListSchema,
  speakers: recordListSchema,
  runs: recordListSchema,
  marks: recordListSchema,
});

export const talkRecordSchema = talkContentSchema.omit({ sections: true, speakers: true }).extend({
  id: idSchema,
  isArchived: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const talkMemberShape = { talkId: idSchema, order: z.int().min(0) };

export const sectionRecordSchema = sectionSchema.safeExtend(talkMemberShape);

export const speakerRecordSchema = speakerSchema.extend(talkMemberShape);

const recoveryDecisionSchema = z.object({
  createdAtMs: millisecondsSchema,
  cuts: z.array(
    z.object({ sectionId: idSchema, fromSec: runSecondsSchema, toSec: runSecondsSchema }),
  ),
  accepted: z.boolean(),
  remainingOverrunSec: z.int(),
});

const checkResultSchema = z.boolean().nullable();

// A run may come from a watch, so its plan and events accept what a watch message does.
export const runRecordSchema = z.object({
  id: idSchema,
  talkId: idSchema.nullable(),
  mode: z.enum(RUN_MODES),
  source: z.enum(RUN_SOURCES),
  isPartial: z.boolean(),
  startedAt: timestampSchema,
  plan: runPlanSchema.extend({
    targetSec: runSecondsSchema,
    sections: runPlanSchema.shape.sections.max(maxSectionCount),
    zones: z
      .array(runPlanSchema.shape.zones.element.extend({ remainingSec: runSecondsSchema }))
      .min(1),
  }),
  events: z.array(runEventSchema),
  recoveryPlans: z.array(recoveryDecisionSchema),
  preflight: z
    .object({ visual: checkResultSchema, haptic: checkResultSchema, audio: checkResultSchema })
    .nullable(),
  abandonedAtMs: millisecondsSchema.nullable(),
});

export const markRecordSchema = z.object({
  runId: idSchema,
  sectionId: idSchema,
  startedAtMs: millisecondsSchema,
  endedAtMs: millisecondsSchema.nullable(),
  skipped: z.boolean(),
});
