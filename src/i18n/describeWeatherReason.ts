import { THRESHOLDS } from '../domain/advice/thresholds';
import type { WeatherReason } from '../domain/advice/types';
import { describeNextStep, describeRainAfterwardsFix, type Explanation, type ReasonContext } from './describeNextStep';
import { describePeriods } from './describePeriods';
import { joinSentences } from './formatter';

type ReasonOf<Factor> = WeatherReason & { factor: Factor };

type Avoidance = { direction: 'wait' | 'finish'; time: string };

/** How the window avoids `reason`'s periods; null without a window, or when it overlaps one. */
function findAvoidance({ format, day }: ReasonContext, { periods }: WeatherReason): Avoidance | null {
  const window = day.alternativeWindow ?? day.window;
  if (!window || periods.some(({ start, end }) => start < window.end && window.start < end)) return null;
  const [firstPeriod] = periods;
  if (firstPeriod && firstPeriod.start >= window.end)
    return { direction: 'finish', time: format.formatTime(firstPeriod.start) };
  return { direction: 'wait', time: format.formatTime(window.start) };
}

function describeAvoidance({ format }: ReasonContext, { direction, time }: Avoidance): string {
  return format.t(direction === 'wait' ? 'reason.waitUntil' : 'reason.finishBy', { time });
}

/** True when the verdict sends the user to another day, so that a fix must not suggest a time on this one. */
function isDayRuledOut({ day }: ReasonContext): boolean {
  return day.verdict === 'not_today' && !day.alternativeWindow;
}

function describeRainFix(context: ReasonContext, reason: ReasonOf<'rain'>): string {
  const { format, day } = context;
  if (!day.window) return day.reasons[0] === reason ? describeNextStep(context) : format.t('reason.rain.otherDay');
  if (day.reasons[0] === reason && (day.rule === 'rain_follows' || day.rule === 'better_day')) {
    return describeRainAfterwardsFix(context);
  }
  if (isDayRuledOut(context)) return format.t('reason.rain.otherDay');
  const avoidance = findAvoidance(context, reason);
  if (avoidance?.direction === 'wait') return format.t('reason.rain.passes');
  if (avoidance && day.outlook.rating === 'dry') {
    return joinSentences(describeAvoidance(context, avoidance), format.t('reason.rain.light'));
  }
  return joinSentences(format.t('reason.rain.spots'), format.t('reason.rain.cover'));
}

function describeRain(context: ReasonContext, reason: ReasonOf<'rain'>): Explanation {
  const { format } = context;
  const { peakChancePct } = reason;
  const values = { ...format.getPrecipitationNames(reason.isSnow), period: describePeriods(format, reason.periods) };
  const text =
    peakChancePct !== null && peakChancePct >= THRESHOLDS.rain.chancePct
      ? format.t('reason.rain.chance', { ...values, chance: format.formatPercent(peakChancePct) })
      : format.t('reason.rain.amount', { ...values, amount: format.formatRain(reason.peakMm) });
  return { text, fix: describeRainFix(context, reason) };
}

function describeWind(context: ReasonContext, reason: ReasonOf<'wind'>): Explanation {
  const { format, day } = context;
  const { t } = format;
  const values = { speed: format.formatSpeed(reason.peakKph), period: describePeriods(format, reason.periods) };
  const avoidance = isDayRuledOut(context) ? null : findAvoidance(context, reason);
  const isOnlyBlocker = !day.window && day.reasons[0] === reason && day.rainPeriods.length === 0;
  const otherwise = t(isOnlyBlocker ? 'reason.wind.carwash' : 'reason.wind.otherDay');
  return {
    text: t(reason.isGust ? 'reason.wind.gust' : 'reason.wind.wind', values),
    fix: joinSentences(t('reason.wind.effect'), avoidance ? describeAvoidance(context, avoidance) : otherwise),
  };
}

function describeHeatAction(context: ReasonContext, reason: ReasonOf<'heat'>): string {
  const { format } = context;
  const { t } = format;
  if (isDayRuledOut(context)) return t('reason.heat.otherDay');
  const avoidance = findAvoidance(context, reason);
  if (avoidance?.direction === 'finish') {
    return t(reason.isExtreme ? 'reason.finishBy' : 'reason.heat.shadeOrBefore', { time: avoidance.time });
  }
  if (!reason.coolerTime) return t(reason.isExtreme ? 'reason.heat.carwash' : 'reason.heat.shadeOrMorning');
  const time = format.formatTime(reason.coolerTime);
  return t(reason.isExtreme ? 'reason.waitUntil' : 'reason.heat.shadeOrLater', { time });
}

function describeHeat(context: ReasonContext, reason: ReasonOf<'heat'>): Explanation {
  const { format } = context;
  const { t } = format;
  const values = {
    temperature: format.formatTemperature(reason.peakTempC),
    period: describePeriods(format, reason.periods),
  };
  const effect = t(reason.isExtreme ? 'reason.heat.extremeEffect' : 'reason.heat.effect');
  return {
    text: t(reason.isExtreme ? 'reason.heat.extreme' : 'reason.heat.sun', values),
    fix: joinSentences(effect, describeHeatAction(context, reason)),
  };
}

/** Said once a day, by the first of the cold and freezing reasons, and only of an hour that could be used. */
function describeMildestHour({ format, day }: ReasonContext, reason: ReasonOf<'cold' | 'freezing'>): string | null {
  const firstReason = day.reasons.find(({ factor }) => factor === 'cold' || factor === 'freezing');
  if (!reason.mildestHour || firstReason !== reason) return null;
  const { time, tempC, isFreezing } = reason.mildestHour;
  const values = { time: format.formatTime(time), temperature: format.formatTemperature(tempC) };
  if (isFreezing) return format.t('reason.freezing.mildest', values);
  if (!day.window) return null;
  return format.t(day.verdict === 'not_today' ? 'reason.cold.mildestAnyway' : 'reason.cold.mildest', values);
}

function describeFreezingFix(context: ReasonContext, reason: ReasonOf<'cold' | 'freezing'>): string {
  const { format, day } = context;
  const mildestHour = describeMildestHour(context, reason);
  const avoidance = isDayRuledOut(context) ? null : findAvoidance(context, reason);
  if (avoidance) {
    return joinSentences(
      format.t(`reason.freezing.${avoidance.direction}OrIndoor`, { time: avoidance.time }),
      mildestHour,
    );
  }
  if (day.reasons[0] === reason) return joinSentences(mildestHour, format.t('reason.freezing.indoor'));
  return joinSentences(mildestHour, format.t('reason.freezing.indoorAnyway'));
}

function describeColdFix(context: ReasonContext, reason: ReasonOf<'cold' | 'freezing'>): string {
  const { format, day } = context;
  const { t } = format;
  const mildestText = describeMildestHour(context, reason);
  if (isDayRuledOut(context)) return day.window && mildestText ? mildestText : t('reason.cold.otherDay');
  const avoidance = findAvoidance(context, reason);
  if (!avoidance) return joinSentences(t('reason.cold.warmWater'), mildestText);

  const { mildestHour } = reason;
  if (mildestHour && avoidance.direction === 'wait' && avoidance.time === format.formatTime(mildestHour.time)) {
    const temperature = format.formatTemperature(mildestHour.tempC);
    return t('reason.cold.waitForMildest', { time: avoidance.time, temperature });
  }
  return joinSentences(describeAvoidance(context, avoidance), mildestText);
}

function describeLowTemperature(context: ReasonContext, reason: ReasonOf<'cold' | 'freezing'>): Explanation {
  const { format } = context;
  const temperature = format.formatTemperature(reason.lowestTempC);
  return {
    text: format.t(`reason.${reason.factor}.text`, { temperature, period: describePeriods(format, reason.periods) }),
    fix: reason.factor === 'cold' ? describeColdFix(context, reason) : describeFreezingFix(context, reason),
  };
}

export function describeWeatherReason(context: ReasonContext, reason: WeatherReason): Explanation {
  switch (reason.factor) {
    case 'rain':
      return describeRain(context, reason);
    case 'wind':
      return describeWind(context, reason);
    case 'heat':
      return describeHeat(context, reason);
    case 'cold':
    case 'freezing':
      return describeLowTemperature(context, reason);
  }
}
