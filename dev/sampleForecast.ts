import type { Forecast } from '../src/domain/forecast';
import { getLocalDate } from '../src/domain/localTime';
import type { Place } from '../src/domain/place';
import { buildForecast } from '../test/fixtures/buildForecast';
import { buildShower, DAILY_TEMPERATURES } from './scenarios/weather';

/** Morning showers today, a dry day tomorrow, and a third day whose outlook is cut short. */
export function buildSampleForecast(place: Place, now: Date): Forecast {
  const date = getLocalDate(now.getTime(), place.tz);
  return buildForecast({ place, date, sun: 'calculated', overrides: { ...DAILY_TEMPERATURES, ...buildShower(0, 4) } });
}
