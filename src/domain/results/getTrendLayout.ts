import type { TrendPoint } from './RunStatistics';

const BAR_WIDTH_RATIO = 0.7;
const MAX_BAR_WIDTH_PCT = 8;
/** Keeps a run that ended at its target visible. */
const MIN_BAR_HEIGHT_PCT = 2;

type Percentage = `${number}%`;

type TrendLayout = {
  /** The `deltaSec` at the top and bottom edges. */
  maxDeltaSec: number;
  minDeltaSec: number;
  targetY: Percentage;
  bars: (Record<'x' | 'y' | 'width' | 'height', Percentage> & { isOver: boolean })[];
};

/** Returns the SVG geometry of one bar per point: upward if over the target, else downward. */
export function getTrendLayout(trend: readonly TrendPoint[]): TrendLayout {
  const deltasSec = trend.map(({ deltaSec }) => deltaSec);
  const maxDeltaSec = Math.max(0, ...deltasSec);
  const minDeltaSec = Math.min(0, ...deltasSec);
  const pctPerSec = (100 - 2 * MIN_BAR_HEIGHT_PCT) / Math.max(1, maxDeltaSec - minDeltaSec);
  const targetPct = MIN_BAR_HEIGHT_PCT + maxDeltaSec * pctPerSec;
  const columnPct = 100 / trend.length;
  const widthPct = Math.min(columnPct * BAR_WIDTH_RATIO, MAX_BAR_WIDTH_PCT);
  return {
    maxDeltaSec,
    minDeltaSec,
    targetY: `${targetPct}%`,
    bars: deltasSec.map((deltaSec, index) => {
      const isOver = deltaSec > 0;
      const heightPct = Math.max(Math.abs(deltaSec) * pctPerSec, MIN_BAR_HEIGHT_PCT);
      return {
        isOver,
        x: `${(index + 0.5) * columnPct - widthPct / 2}%`,
        y: `${isOver ? targetPct - heightPct : targetPct}%`,
        width: `${widthPct}%`,
        height: `${heightPct}%`,
      };
    }),
  };
}
