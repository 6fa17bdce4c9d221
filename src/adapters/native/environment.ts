type ForecastEnvironment = Record<'weatherApiKey' | 'weatherApiDayCount' | 'contact', string | undefined>;

/** Expo inlines each `process.env.EXPO_PUBLIC_*` expression at bundle time, so the names must be written out. */
export function readForecastEnvironment(): ForecastEnvironment {
  return {
    weatherApiKey: process.env.EXPO_PUBLIC_WEATHERAPI_KEY,
    weatherApiDayCount: process.env.EXPO_PUBLIC_WEATHERAPI_DAY_COUNT,
    contact: process.env.EXPO_PUBLIC_CONTACT,
  };
}
