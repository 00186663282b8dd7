import fc from 'fast-check';
import { buildSection } from './builders';

const arbitrarySectionTiming = fc.integer({ min: 5, max: 1800 }).chain((plannedSec) =>
  fc.record({
    plannedSec: fc.constant(plannedSec),
    minSec: fc.integer({ min: 0, max: plannedSec }),
    fixed: fc.constantFrom(false, false, false, true),
    priority: fc.integer({ min: 1, max: 5 }),
  }),
);

/** Generates `{ sections, protectedEndingSectionId }`. */
export const arbitraryTalkTiming = fc
  .tuple(
    fc.array(arbitrarySectionTiming, { minLength: 1, maxLength: 30, size: 'max' }),
    fc.boolean(),
  )
  .map(([timings, isEndingProtected]) => {
    const sections = timings.map((timing, index) => buildSection({ id: `s${index}`, ...timing }));
    return { sections, protectedEndingSectionId: isEndingProtected ? sections.at(-1).id : null };
  });
