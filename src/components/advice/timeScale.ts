import { clipInterval, type Interval } from '../../domain/interval';

/** Returns the position of `instantMs` in `bounds`, from 0 to 1. */
export function getFraction(instantMs: number, bounds: Interval): number {
  return (instantMs - bounds.startMs) / (bounds.endMs - bounds.startMs);
}

export function toPercent(fraction: number): `${number}%` {
  return `${fraction * 100}%`;
}

/** The style that places `interval` in a parent view that spans `bounds`. */
export function getSpanStyle(interval: Interval, bounds: Interval) {
  const { startMs, endMs } = clipInterval(interval, bounds);
  const left = getFraction(startMs, bounds);
  return { position: 'absolute', left: toPercent(left), width: toPercent(getFraction(endMs, bounds) - left) } as const;
}
