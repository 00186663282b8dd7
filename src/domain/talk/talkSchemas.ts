import { z } from 'zod';
import { TIER_LIMITS } from '../entitlement/tierRules';
import { replaceLoneSurrogates } from '../text/replaceLoneSurrogates';
import {
  MAX_CUE_LENGTH,
  MAX_DURATION_SEC,
  MAX_SECTION_NAME_LENGTH,
  MAX_SLIDE_NUMBER,
  MAX_SPEAKER_COUNT,
  MAX_SPEAKER_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_ZONE_COUNT,
  MIN_DURATION_SEC,
  PRIORITIES,
  ZONE_HAPTIC_PATTERNS,
} from './Talk';

export const idSchema = z.string().min(1);

const textSchema = z.string().overwrite(replaceLoneSurrogates);
export const colourSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/);
const secondsSchema = z.int().min(0).max(MAX_DURATION_SEC);
const durationSchema = secondsSchema.min(MIN_DURATION_SEC);
const slideNumberSchema = z.int().min(1).max(MAX_SLIDE_NUMBER).nullable();

const zoneSignalSchema = z.object({
  colour: colourSchema,
  hapticPattern: z.enum(ZONE_HAPTIC_PATTERNS),
});

const zoneSchema = z.union([
  zoneSignalSchema.extend({ remainingSec: secondsSchema }),
  zoneSignalSchema.extend({ remainingPct: z.int().min(0).max(100) }),
]);

export const speakerSchema = z.object({
  id: idSchema,
  name: textSchema.min(1).max(MAX_SPEAKER_NAME_LENGTH),
  colour: colourSchema,
});

export const sectionSchema = z
  .object({
    id: idSchema,
    name: textSchema.min(1).max(MAX_SECTION_NAME_LENGTH),
    plannedSec: durationSchema,
    minSec: secondsSchema,
    fixed: z.boolean(),
    priority: z.literal(PRIORITIES),
    speakerId: idSchema.nullable(),
    slideFrom: slideNumberSchema,
    slideTo: slideNumberSchema,
    cue: textSchema.max(MAX_CUE_LENGTH).nullable(),
  })
  .refine(({ minSec, plannedSec }) => minSec <= plannedSec, { path: ['minSec'] })
  .refine(
    ({ slideFrom, slideTo }) => slideFrom === null || slideTo === null || slideFrom <= slideTo,
    {
      path: ['slideTo'],
    },
  );

/** The limits are those of Pro on both tiers, so that no file loses a field. */
export const talkContentSchema = z.object({
  title: textSchema.min(1).max(MAX_TITLE_LENGTH),
  targetSec: durationSchema,
  protectedEndingSectionId: idSchema.nullable(),
  autoAdvance: z.boolean(),
  zones: z.array(zoneSchema).min(1).max(MAX_ZONE_COUNT),
  sections: z.array(sectionSchema).min(1).max(TIER_LIMITS.pro.maxSectionCount),
  speakers: z.array(speakerSchema).max(MAX_SPEAKER_COUNT),
});
