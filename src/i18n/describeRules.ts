import { THRESHOLDS } from '../domain/advice/thresholds';
import type { Formatter } from './formatter';

/** The advice rules in words, with the real thresholds in the user's units. */
export function describeRules({
  t,
  formatDuration,
  formatPercent,
  formatRain,
  formatSpeed,
  formatTemperature,
}: Formatter) {
  const { window, rain, freezingBelowC, coldBelowC, windGustKph, heat, outlook } = THRESHOLDS;
  return {
    daylight: t('about.rules.daylight.text', { margin: formatDuration(window.sunsetMarginMin) }),
    rain: t('about.rules.rain.text', { chance: formatPercent(rain.chancePct), amount: formatRain(rain.precipMm, 1) }),
    cold: t('about.rules.cold.text', {
      home: formatTemperature(freezingBelowC.home),
      carwash: formatTemperature(freezingBelowC.carwash),
      chilly: formatTemperature(coldBelowC),
    }),
    wind: t('about.rules.wind.text', { speed: formatSpeed(windGustKph) }),
    heat: t('about.rules.heat.text', {
      temperature: formatTemperature(heat.tempC),
      cloud: formatPercent(heat.cloudBelowPct),
      uv: heat.uv,
      extreme: formatTemperature(heat.extremeTempC),
    }),
    outlook: t('about.rules.outlook.text', {
      hours: outlook.spanHours,
      dryChance: formatPercent(outlook.dryBelowChancePct),
      dryAmount: formatRain(outlook.dryBelowMm),
      wetChance: formatPercent(outlook.rainLikelyChancePct),
      wetAmount: formatRain(outlook.rainLikelyMm),
    }),
    strategy: t('about.rules.strategy.text'),
  };
}
