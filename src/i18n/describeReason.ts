import { THRESHOLDS } from '../domain/advice/thresholds';
import type {
  AvailabilityReason,
  DaylightReason,
  OutlookReason,
  Reason,
  Tip,
  WindowConditions,
} from '../domain/advice/types';
import type { WashMode } from '../domain/settings';
import { describeNextStep, describeRainAfterwardsFix, type Explanation, type ReasonContext } from './describeNextStep';
import { describeWeatherReason } from './describeWeatherReason';
import type { Formatter } from './formatter';

function describeDaylight(context: ReasonContext, reason: DaylightReason): Explanation {
  const { format, day } = context;
  const { t } = format;
  switch (reason.cause) {
    case 'polar_night': {
      const text = t('reason.daylight.polar_night', { day: format.formatDayPhrase(day.date) });
      return { text, fix: t('reason.freezing.indoor') };
    }
    case 'too_short':
      return { text: t('reason.daylight.too_short'), fix: t('reason.daylight.shorten') };
    case 'before_sunrise': {
      const text = t('reason.daylight.before_sunrise', { time: format.formatTime(reason.sunTime) });
      return { text, fix: t('reason.daylight.waitForLight') };
    }
    case 'too_late':
    case 'after_sunset': {
      const key = day.daylight?.hasSunset ? reason.cause : 'dayEnding';
      const text = t(`reason.daylight.${key}`, { time: format.formatTime(reason.sunTime) });
      return { text, fix: describeNextStep(context) };
    }
  }
}

function describeAvailability(context: ReasonContext, { cause, range }: AvailabilityReason): Explanation {
  const { t, formatRange, formatTime } = context.format;
  const text = t(`reason.availability.${cause}`, { range: formatRange(range), time: formatTime(range.end) });
  if (cause === 'not_started') return { text, fix: t('reason.availability.wait') };
  const hasNextStep = cause === 'ended' && context.recommended;
  return { text, fix: hasNextStep ? describeNextStep(context) : t('reason.availability.widen') };
}

function describeOutlookReason(context: ReasonContext, { cause, outlook }: OutlookReason): Explanation {
  const { format, day } = context;
  const { t } = format;
  switch (cause) {
    case 'rain_likely':
    case 'rain_possible': {
      const time = format.formatTimeFrom(outlook.rainStart ?? outlook.spanEnd, day.date);
      const text = t(`reason.outlook.${cause}`, { ...format.getPrecipitationNames(outlook.isSnow), time });
      return { text, fix: describeRainAfterwardsFix(context) };
    }
    case 'truncated': {
      const weekday = format.formatWeekday(format.getDate(outlook.spanEnd));
      const endsAtMidnight = format.getClockTime(outlook.spanEnd) === '00:00';
      const text = endsAtMidnight ? t('reason.forecast.dayMissing', { weekday }) : t('reason.forecast.endsTooSoon');
      return { text, fix: t(day.isToday ? 'reason.forecast.checkBefore' : 'reason.forecast.checkTomorrow') };
    }
    case 'gap':
      return { text: t('reason.forecast.gap'), fix: t('reason.forecast.checkBefore') };
    case 'chance_missing':
      return { text: t('reason.forecast.chanceMissing'), fix: t('reason.forecast.chanceMissingFix') };
  }
}

export function describeReason(context: ReasonContext, reason: Reason): Explanation {
  const { t, formatTimeAndDay } = context.format;
  switch (reason.factor) {
    case 'daylight':
      return describeDaylight(context, reason);
    case 'availability':
      return describeAvailability(context, reason);
    case 'outlook':
      return describeOutlookReason(context, reason);
    case 'no_forecast': {
      const { horizonEnd } = reason;
      const text = horizonEnd
        ? t('reason.forecast.ends', { time: formatTimeAndDay(horizonEnd) })
        : t('reason.forecast.gap');
      return { text, fix: t('reason.forecast.checkLater') };
    }
    default:
      return describeWeatherReason(context, reason);
  }
}

/** Shown in place of the reasons when there are none. */
export function describeConditions(format: Formatter, conditions: WindowConditions, washMode: WashMode): Explanation {
  const { t } = format;
  const { tempC, gustKph, windKph } = conditions;
  const values = { temperature: format.formatTemperature(tempC), speed: format.formatSpeed(gustKph ?? windKph) };
  const homeFix = tempC < THRESHOLDS.tips.moderateHeatTempC ? 'reason.clear.coolPanels' : 'reason.clear.warmPanels';
  return {
    text: t(gustKph === null ? 'reason.clear.wind' : 'reason.clear.gust', values),
    fix: t(washMode === 'home' ? homeFix : 'reason.clear.carwash'),
  };
}

function describeTipText(format: Formatter, tip: Tip, date: string): string {
  switch (tip.kind) {
    case 'freezing_after_wash':
    case 'wet_roads':
      return format.t(`tip.${tip.kind}.text`, { time: format.formatTimeFrom(tip.time, date) });
    case 'moderate_heat':
      return format.t('tip.moderate_heat.text', { temperature: format.formatTemperature(tip.tempC) });
    case 'moderate_gust':
      return format.t('tip.moderate_gust.text', { speed: format.formatSpeed(tip.gustKph) });
    case 'trace_rain':
      return format.t('tip.trace_rain.text');
  }
}

export function describeTip(format: Formatter, tip: Tip, date: string): Explanation {
  return { text: describeTipText(format, tip, date), fix: format.t(`tip.${tip.kind}.fix`) };
}
