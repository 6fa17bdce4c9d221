import type { Units } from '../domain/settings';
import { createTimeFormatter, type TimeFormatOptions } from './timeFormatter';
import { createUnitFormatter } from './unitFormatter';

/** The strings, with the user's units and clock and the place's time zone. */
export type Formatter = ReturnType<typeof createFormatter>;

export function createFormatter(options: TimeFormatOptions & { units: Units }) {
  const { t, units, nowMs } = options;

  const rainNames = {
    Precipitation: t('precipitation.rain.capitalized'),
    precipitation: t('precipitation.rain.lowercase'),
  };
  const snowNames = {
    Precipitation: t('precipitation.snow.capitalized'),
    precipitation: t('precipitation.snow.lowercase'),
  };

  /** The interpolation values for a sentence that says "rain" or "snow". */
  const getPrecipitationNames = (isSnow: boolean) => (isSnow ? snowNames : rainNames);

  return { t, nowMs, getPrecipitationNames, ...createTimeFormatter(options), ...createUnitFormatter(t, units) };
}

export function joinSentences(...sentences: (string | null | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}
