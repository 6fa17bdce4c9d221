import type { Interval } from '../../domain/interval';
import { HOUR_MS } from '../../domain/localTime';
import type { Units } from '../../domain/settings';
import { TIMELINE_HOUR_COUNT, type Timeline } from '../../domain/timeline';
import { MM_PER_INCH } from '../../i18n/unitFormatter';

export const COLUMN_WIDTH = 24;
export const BAR_WIDTH = 16;
export const CHART_WIDTH = COLUMN_WIDTH * TIMELINE_HOUR_COUNT;

/** From the top: day labels, band labels from `BAND_TOP`, the 100% line at `PLOT_TOP`, 0% at `PLOT_BOTTOM`, hour labels. */
export const BAND_TOP = 26;
export const PLOT_TOP = 52;
export const PLOT_BOTTOM = 232;
export const CHART_HEIGHT = 256;

/** The values of the axes' grid lines, as fractions of each axis's maximum. */
export const GRID_FRACTIONS = [0, 0.5, 1];

const SMALLEST_RAIN_SCALE_MM = { mm: 2, in: 0.1 * MM_PER_INCH };

export function getX(instantMs: number, timeline: Interval): number {
  return ((instantMs - timeline.startMs) / HOUR_MS) * COLUMN_WIDTH;
}

export function getHorizontalExtent(interval: Interval, timeline: Interval) {
  const x = getX(interval.startMs, timeline);
  return { x, width: getX(interval.endMs, timeline) - x };
}

export function getY(fraction: number): number {
  return PLOT_BOTTOM - fraction * (PLOT_BOTTOM - PLOT_TOP);
}

/** The rainfall axis's maximum: a round value in `rainUnit`, doubled until the wettest hour fits. */
export function getRainScaleMm({ hours }: Timeline, rainUnit: Units['rainUnit']): number {
  const peakMm = Math.max(...hours.map((hour) => hour.weather?.values.precipMm ?? 0));
  let scaleMm = SMALLEST_RAIN_SCALE_MM[rainUnit];
  while (scaleMm < peakMm) scaleMm *= 2;
  return scaleMm;
}
