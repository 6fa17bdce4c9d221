import type { ForecastOptions } from '../../test/fixtures/buildForecast';

type Overrides = NonNullable<ForecastOptions['overrides']>;

const SHOWER_HOURS = [
  { rainChancePct: 45, precipMm: 0.2 },
  { rainChancePct: 80, precipMm: 1.1 },
  { rainChancePct: 80, precipMm: 1.4 },
  { rainChancePct: 70, precipMm: 0.9 },
  { rainChancePct: 55, precipMm: 0.4 },
  { rainChancePct: 40, precipMm: 0.2 },
];

/** Six wet hours from `startHour`, which must be at most 18. */
export function buildShower(dayOffset: number, startHour: number): Overrides {
  const entries = SHOWER_HOURS.map((values, index) => {
    const localTime = `+${dayOffset} ${String(startHour + index).padStart(2, '0')}:00`;
    return [localTime, { ...values, tempC: 14, gustKph: 22, cloudPct: 95, uv: 1 }] as const;
  });
  return Object.fromEntries(entries);
}

export const DAILY_TEMPERATURES: Overrides = Object.fromEntries(
  [0, 1, 2].flatMap((day) => [
    [`+${day} 00:00..+${day} 08:00`, { tempC: 11, uv: 0, rainChancePct: 5 }],
    [`+${day} 12:00..+${day} 17:00`, { tempC: 21, uv: 5, cloudPct: 25, gustKph: 19, rainChancePct: 0 }],
    [`+${day} 20:00..+${day + 1} 00:00`, { tempC: 13, uv: 0, rainChancePct: 15 }],
  ]),
);

export const STEADY_RAIN = { rainChancePct: 85, precipMm: 1.2, cloudPct: 100 };
export const HOT_SUN = { tempC: 31, cloudPct: 5, uv: 9 };

export const AFTERNOON_RAIN: ForecastOptions = { overrides: buildShower(0, 13) };
export const WITHOUT_CHANCES: ForecastOptions = {
  defaults: { rainChancePct: null, snowChancePct: null, gustKph: null },
};
