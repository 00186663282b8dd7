import { z } from 'zod';
import { ZONE_HAPTIC_PATTERNS } from '../talk/Talk';
import { colourSchema, idSchema } from '../talk/talkSchemas';
import { ZONE_LEVELS } from './RunPlan';

// Watch messages and backup files both carry these forms of `RunPlan` and `RunEvent`.

/** Decodes an absent field as `null`, because Swift's encoder omits `nil`. */
export function allowNull<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return schema.nullable().default(null);
}

const secondsSchema = z.int().min(0).max(1_000_000);
export const millisecondsSchema = z.int().min(0).max(1e14);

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
        colour: colourSchema,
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
