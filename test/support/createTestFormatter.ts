import { createI18n } from '../../src/i18n/createI18n';
import { createFormatter } from '../../src/i18n/formatter';
import { METRIC_LOCALE } from '../fakes/fakeServices';
import { parseLocalTime } from '../fixtures/buildForecast';

const { t } = createI18n();

export function createTestFormatter({ nowMs = Date.parse(parseLocalTime('09:00')), ...overrides } = {}) {
  const locale = { ...METRIC_LOCALE, ...overrides };
  return createFormatter({ t, units: locale, locale, timeZone: locale.timeZone, nowMs });
}

/** Replaces no-break spaces and line breaks. */
export function normalizeSpaces(text) {
  return text.replace(/\s/g, ' ');
}
