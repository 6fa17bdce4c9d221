import type { WindowQuality } from '../domain/advice/types';
import type { ColorName } from './colors';

/** Each tone is a text colour and the background that it is legible on. */
export const TONES = {
  good: { foreground: 'good', background: 'goodBackground' },
  workable: { foreground: 'workable', background: 'workableBackground' },
  wait: { foreground: 'wait', background: 'waitBackground' },
  not_today: { foreground: 'notToday', background: 'notTodayBackground' },
  accent: { foreground: 'accent', background: 'accentBackground' },
  neutral: { foreground: 'textMuted', background: 'trackBackground' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const QUALITY_COLORS = {
  good: { band: 'goodBand', marker: 'good' },
  workable: { band: 'workableBand', marker: 'workable' },
  rain_follows: { band: 'rainFollowsBand', marker: 'text' },
} as const satisfies Record<WindowQuality, { band: ColorName; marker: ColorName }>;
