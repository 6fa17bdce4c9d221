// Minimal synthetic bodies, written out in the providers' field names.
export const FETCHED_AT = new Date('2026-05-12T16:00:00Z');
/** 09:00 in Portland on 2026-05-12. */
export const FIRST_EPOCH = FETCHED_AT.getTime() / 1000;

export function buildWeatherApiHour(hourIndex: number, values: object = {}) {
  return {
    time_epoch: FIRST_EPOCH + hourIndex * 3600,
    temp_c: 22.4,
    wind_kph: 14,
    gust_kph: 21.6,
    chance_of_rain: 10,
    chance_of_snow: 2,
    precip_mm: 0.1,
    uv: 5,
    cloud: 20,
    is_day: 1,
    ...values,
  };
}

export function buildWeatherApiDay(values: object = {}) {
  const astro = { sunrise: '05:42 AM', sunset: '08:31 PM' };
  return { date: '2026-05-12', astro, hour: [buildWeatherApiHour(0)], ...values };
}

export function buildWeatherApiResponse(forecastday: object[], timeZone = 'America/Los_Angeles') {
  return { location: { tz_id: timeZone }, forecast: { forecastday } };
}

export function buildMetNorwayEntry(time: string, instantValues: object = {}, precipitationValues: object = {}) {
  return {
    time,
    data: {
      instant: { details: { air_temperature: 12.5, wind_speed: 5, cloud_area_fraction: 62.5, ...instantValues } },
      next_1_hours: { details: { precipitation_amount: 0.3, ...precipitationValues } },
    },
  };
}

export function buildMetNorwayResponse(timeseries: object[]) {
  return { properties: { timeseries } };
}
