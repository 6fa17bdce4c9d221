import { assessDays, type AdviceInput } from '../../src/domain/advice/assessDays';
import type { Assessment } from '../../src/domain/advice/types';
import type { TimeRange } from '../../src/domain/interval';
import type { AdviceSettings, Availability } from '../../src/domain/settings';
import { buildForecast, parseLocalTime, type ForecastOptions } from '../fixtures/buildForecast';
import { PORTLAND } from '../fixtures/places';

/** `now` is a local time, as in `buildForecast`. */
export type AssessOptions = ForecastOptions & Partial<AdviceSettings> & { now?: string };

export const RAIN = { rainChancePct: 80, precipMm: 1 };
export const HOT_SUN = { tempC: 31, cloudPct: 5, uv: 9 };

/** By default, the best 60-minute wash at home at 09:00, with the default forecast of `buildForecast`. */
export function buildAdviceInput(options: AssessOptions = {}): AdviceInput {
  const { washMode = 'home', durationMin = 60, strategy = 'best', availability = null } = options;
  return {
    forecast: buildForecast(options),
    place: options.place ?? PORTLAND,
    settings: { washMode, durationMin, strategy, availability },
    now: new Date(parseLocalTime(options.now ?? '09:00', options)),
  };
}

export function assessForecast(options?: AssessOptions): Assessment[] {
  return assessDays(buildAdviceInput(options));
}

export function assessToday(options?: AssessOptions): Assessment {
  return assessForecast(options)[0];
}

export function assessTomorrow(options?: AssessOptions): Assessment {
  return assessForecast(options)[1];
}

export function parseLocalRange(start: string, end: string, options?: ForecastOptions): TimeRange {
  return { start: parseLocalTime(start, options), end: parseLocalTime(end, options) };
}

export function buildDailyAvailability(start: string, end: string): Availability {
  return { weekday: { start, end }, weekend: { start, end } };
}
