import type { Forecast, HourPoint } from '../../src/domain/forecast';
import { HOUR_MS, toIsoString } from '../../src/domain/localTime';

const KPH_PER_METRE_PER_SECOND = 3.6;

function formatTime(instantMs: number): string {
  return toIsoString(instantMs).replace('.000Z', 'Z');
}

function floorToUtcHour(instantMs: number): number {
  return Math.floor(instantMs / HOUR_MS) * HOUR_MS;
}

function buildInstant(hour: HourPoint) {
  return {
    details: {
      air_temperature: hour.tempC,
      cloud_area_fraction: hour.cloudPct,
      ultraviolet_index_clear_sky: hour.uv ?? undefined,
      wind_speed: hour.windKph / KPH_PER_METRE_PER_SECOND,
      wind_speed_of_gust: hour.gustKph === null ? undefined : hour.gustKph / KPH_PER_METRE_PER_SECOND,
    },
  };
}

function buildHourlyEntry(hour: HourPoint) {
  // MET Norway gives one probability for all kinds of precipitation.
  const probability = hour.rainChancePct === null ? undefined : Math.max(hour.rainChancePct, hour.snowChancePct ?? 0);
  const details = { precipitation_amount: hour.precipMm, probability_of_precipitation: probability };
  return {
    time: formatTime(floorToUtcHour(Date.parse(hour.time))),
    data: { instant: buildInstant(hour), next_1_hours: { details } },
  };
}

/** A 6-hourly entry with rain that must not be counted, then a last entry with no precipitation at all. */
function buildTrailingEntries(lastHour: HourPoint) {
  const startMs = floorToUtcHour(Date.parse(lastHour.time)) + HOUR_MS;
  const instant = buildInstant(lastHour);
  return [
    { time: formatTime(startMs), data: { instant, next_6_hours: { details: { precipitation_amount: 9 } } } },
    { time: formatTime(startMs + 6 * HOUR_MS), data: { instant } },
  ];
}

/** Returns Locationforecast 2.0 from the current UTC hour. An hour that starts within a UTC hour moves to its start. */
export function buildMetNorwayBody(forecast: Forecast, now: Date) {
  const hours = forecast.hours.filter(({ time }) => Date.parse(time) >= floorToUtcHour(now.getTime()));
  const timeseries = [...hours.map(buildHourlyEntry), ...hours.slice(-1).flatMap(buildTrailingEntries)];
  return { type: 'Feature', properties: { meta: { updated_at: formatTime(now.getTime()) }, timeseries } };
}
