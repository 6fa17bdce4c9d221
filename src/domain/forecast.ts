/** The weather in `[time, time + 1 h)`. A null value was not given by the provider and is never treated as 0. */
export type HourPoint = {
  time: string;
  tempC: number;
  windKph: number;
  gustKph: number | null;
  rainChancePct: number | null;
  snowChancePct: number | null;
  precipMm: number;
  uv: number | null;
  cloudPct: number;
  isDay: boolean;
};

/** Both instants are null when the sun never rises. When it does not set, they are the date's local midnights. */
export type SunTimes = { date: string; sunrise: string | null; sunset: string | null };

export type ForecastSource = 'primary' | 'fallback';

/** Instants are ISO strings and dates are YYYY-MM-DD. */
export type Forecast = {
  placeId: string;
  fetchedAt: string;
  /** The end of the last hour. */
  horizonEnd: string;
  source: ForecastSource;
  /** Sorted by time, without duplicates. Gaps are possible. */
  hours: HourPoint[];
  days: SunTimes[];
  /** The response's `Expires` instant and exact `Last-Modified` header, for conditional requests. */
  httpCache?: { expiresAt: string | null; lastModified: string | null };
};
