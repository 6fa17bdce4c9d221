import type { Forecast, HourPoint, SunTimes } from '../../src/domain/forecast';
import { countDaysBetween, getLocalClockTime, getLocalDate } from '../../src/domain/localTime';

type WeatherApiBodyOptions = { timeZone: string; now: Date; dayCount: number };

/** Returns a string such as "06:08 AM". */
function formatAstroTime(instant: string, timeZone: string): string {
  const clockTime = getLocalClockTime(Date.parse(instant), timeZone);
  const hour = Number(clockTime.slice(0, 2));
  return `${String(hour % 12 || 12).padStart(2, '0')}${clockTime.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

function buildAstro({ sunrise, sunset }: SunTimes, timeZone: string) {
  if (sunrise === null || sunset === null) return { sunrise: 'Polar Night', sunset: 'Polar Night' };
  const astro = { sunrise: formatAstroTime(sunrise, timeZone), sunset: formatAstroTime(sunset, timeZone) };
  const isPolarDay = astro.sunrise === '12:00 AM' && astro.sunset === '12:00 AM';
  return isPolarDay ? { sunrise: 'Polar Day', sunset: 'Polar Day' } : astro;
}

function buildHour(hour: HourPoint, timeZone: string) {
  const timeMs = Date.parse(hour.time);
  return {
    time_epoch: timeMs / 1000,
    time: `${getLocalDate(timeMs, timeZone)} ${getLocalClockTime(timeMs, timeZone)}`,
    temp_c: hour.tempC,
    is_day: hour.isDay ? 1 : 0,
    wind_kph: hour.windKph,
    precip_mm: hour.precipMm,
    cloud: hour.cloudPct,
    chance_of_rain: hour.rainChancePct ?? undefined,
    chance_of_snow: hour.snowChancePct ?? undefined,
    gust_kph: hour.gustKph ?? undefined,
    uv: hour.uv ?? undefined,
  };
}

/**
 * Returns forecast.json for `dayCount` calendar days from the local midnight before `now`. WeatherAPI always gives a
 * rain chance, so a `forecast` without one makes an invalid body.
 */
export function buildWeatherApiBody(forecast: Forecast, { timeZone, now, dayCount }: WeatherApiBodyOptions) {
  const today = getLocalDate(now.getTime(), timeZone);
  const hours = forecast.hours.map((hour) => buildHour(hour, timeZone));
  const forecastday = forecast.days
    .filter(({ date }) => date >= today && countDaysBetween(today, date) < dayCount)
    .map((day) => ({
      date: day.date,
      date_epoch: Date.parse(day.date) / 1000,
      astro: buildAstro(day, timeZone),
      hour: hours.filter(({ time }) => time.startsWith(day.date)),
    }));
  return { location: { name: 'Nearby settlement', tz_id: timeZone }, forecast: { forecastday } };
}
