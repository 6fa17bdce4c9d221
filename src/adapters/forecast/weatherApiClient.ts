import { roundCoordinates } from '../../domain/place';
import type { Clock } from '../../services/clock';
import type { ForecastProvider } from '../../services/forecastProvider';
import { parseForecastResponse } from './parseForecastResponse';
import { type HttpOptions, requestText } from './requestText';
import { parseWeatherApiResponse } from './weatherApi';

type WeatherApiOptions = { http: HttpOptions; clock: Clock; apiKey: string; dayCount: number };

const ENDPOINT = 'https://api.weatherapi.com/v1/forecast.json';

export function createWeatherApiClient({ http, clock, apiKey, dayCount }: WeatherApiOptions): ForecastProvider {
  return {
    async fetchForecast(place) {
      const { lat, lon } = roundCoordinates(place);
      const url = `${ENDPOINT}?key=${encodeURIComponent(apiKey)}&q=${lat},${lon}&days=${dayCount}`;
      const result = await requestText({ url, headers: {} }, http);
      if (!result.ok) return result;
      return parseForecastResponse(result.response, (body) => parseWeatherApiResponse(body, place, clock.getNow()));
    },
  };
}
