import type { RunPlan } from '../run/RunPlan';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns the FNV-1a hash of `runPlan`. `updatedAt` would miss a change of tier or a restore. */
export function getPlanVersion(runPlan: RunPlan): string {
  const json = JSON.stringify(runPlan);
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < json.length; index += 1) {
    hash = Math.imul(hash ^ json.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0).toString(16);
}
