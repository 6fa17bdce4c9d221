// The sentence under the headline: why, and what to do.
import { THRESHOLDS } from '../domain/advice/thresholds';
import type { Assessment, Reason, WeatherReason, WindowAssessment } from '../domain/advice/types';
import { describePeriod } from './describePeriods';
import { joinSentences, type Formatter } from './formatter';

function describeOtherDay(format: Formatter, recommended: WindowAssessment | undefined): string {
  if (!recommended) return format.t('summary.otherDay.none');
  const values = { day: format.formatDayName(recommended.date), time: format.formatTime(recommended.window.start) };
  return format.t(`summary.otherDay.${recommended.conditions.quality === 'good' ? 'good' : 'workable'}`, values);
}

type BlockerReason = WeatherReason & { factor: 'rain' | 'freezing' | 'wind' };

function isBlockerReason(reason: Reason | undefined): reason is BlockerReason {
  return reason?.factor === 'rain' || reason?.factor === 'freezing' || reason?.factor === 'wind';
}

function getBlockerName({ t }: Formatter, reason: BlockerReason, form: 'capitalized' | 'lowercase'): string {
  if (reason.factor === 'rain') return t(`precipitation.${reason.isSnow ? 'snow' : 'rain'}.${form}`);
  return t(`summary.noWindow.${reason.factor}Noun.${form}`);
}

function describeBlockedDay(format: Formatter, reason: BlockerReason, nextReason: Reason | undefined): string {
  const { t } = format;
  const wholeDay = reason.periods.find((period) => period.isFromStart && period.isUntilEnd);
  if (!wholeDay && isBlockerReason(nextReason)) {
    const first = getBlockerName(format, reason, 'capitalized');
    return t('summary.noWindow.mixed', { first, second: getBlockerName(format, nextReason, 'lowercase') });
  }
  if (reason.factor !== 'rain') return t(`summary.noWindow.${reason.factor}`);
  const names = format.getPrecipitationNames(reason.isSnow);
  if (!wholeDay) return t('summary.noWindow.rain', names);
  return t('summary.noWindow.rainThroughout', { ...names, period: describePeriod(format, wholeDay) });
}

/** Why `day` has no window. */
export function describeNoWindow(format: Formatter, day: Assessment): string {
  const { t } = format;
  const [reason, nextReason] = day.reasons;
  if (isBlockerReason(reason)) return describeBlockedDay(format, reason, nextReason);
  if (reason?.factor === 'daylight' && reason.cause !== 'before_sunrise') return t(`summary.noWindow.${reason.cause}`);
  if (reason?.factor === 'availability') {
    return t(reason.cause === 'ended' ? 'summary.noWindow.availabilityEnded' : 'summary.noWindow.availability');
  }
  return t(day.isToday ? 'summary.noWindow.no_forecast_today' : 'summary.noWindow.no_forecast');
}

/** What delays today's wash, and the instant at which it stops doing so. */
function describeDelayCause(format: Formatter, reason: Reason | undefined): { text: string; end: string | null } {
  const { t } = format;
  const period = isBlockerReason(reason) ? reason.periods[0] : undefined;
  if (isBlockerReason(reason) && period) {
    const names = format.getPrecipitationNames(reason.factor === 'rain' && reason.isSnow);
    const text = t(`summary.delay.${reason.factor}`, { ...names, period: describePeriod(format, period) });
    return { text, end: period.isFromStart ? period.end : null };
  }
  if (reason?.factor === 'daylight' && reason.cause === 'before_sunrise') {
    return { text: t('summary.delay.daylight', { time: format.formatTime(reason.sunTime) }), end: reason.sunTime };
  }
  if (reason?.factor === 'availability') {
    const { start } = reason.range;
    return { text: t('summary.delay.availability', { time: format.formatTime(start) }), end: start };
  }
  if (reason?.factor === 'outlook' && reason.outlook.rainStart) {
    const time = format.formatTime(reason.outlook.rainStart);
    return {
      text: t('summary.rainArrives', { ...format.getPrecipitationNames(reason.outlook.isSnow), time }),
      end: null,
    };
  }
  return { text: t('summary.delay.no_forecast'), end: null };
}

function describeDelay(format: Formatter, { reasons, window, outlook, bands }: WindowAssessment): string {
  const { t } = format;
  const cause = describeDelayCause(format, reasons[0]);
  if (cause.end !== window.start) {
    const fitsEarlier = bands.some(({ start }) => start < window.start);
    return joinSentences(
      cause.text,
      t(fitsEarlier ? 'summary.delay.bestAt' : 'summary.delay.fitsFrom', { time: format.formatTime(window.start) }),
    );
  }
  return joinSentences(
    cause.text,
    t(outlook.rating === 'dry' ? 'summary.delay.startThenDry' : 'summary.delay.startThen'),
  );
}

function describeRainAfterwards(format: Formatter, { date, window, outlook, rainPeriods }: WindowAssessment): string {
  if (!outlook.rainStart) return format.t('summary.outlookIncomplete');
  const values = {
    ...format.getPrecipitationNames(outlook.isSnow),
    time: format.formatTimeFrom(outlook.rainStart, date),
  };
  if (outlook.rating !== 'rain_likely') return format.t('summary.rainPossible', values);
  const isRainingBefore = rainPeriods.some(({ end }) => end <= window.start && Date.parse(end) > format.nowMs);
  return format.t(isRainingBefore ? 'summary.rainReturns' : 'summary.rainArrives', values);
}

function describeImperfect(
  format: Formatter,
  { date, reasons, window, conditions, outlook }: WindowAssessment,
): string {
  const { t } = format;
  const [reason] = reasons;
  if (reason?.factor === 'heat') {
    if (!reason.coolerTime) return t(reason.isExtreme ? 'summary.heat.extreme' : 'summary.heat.shade');
    const time = format.formatTime(reason.coolerTime);
    return t(reason.isExtreme ? 'summary.heat.extremeLater' : 'summary.heat.shadeOrLater', { time });
  }
  if (reason?.factor === 'cold') {
    if (conditions.penalties.includes('cold')) return t('summary.cold.throughout');
    return t('summary.cold.milderLater', { time: format.formatTime(window.start) });
  }
  if (outlook.rainStart) {
    const time = format.formatTimeFrom(outlook.rainStart, date);
    return t('summary.uncertain.rain_possible', { ...format.getPrecipitationNames(outlook.isSnow), time });
  }
  if (outlook.cause === 'truncated' || outlook.cause === 'chance_missing')
    return t(`summary.uncertain.${outlook.cause}`);
  return t('summary.uncertain.gap');
}

function describeIdeal({ t, formatTimeFrom }: Formatter, { conditions, tips, date }: WindowAssessment): string {
  const frost = tips.find((tip) => tip.kind === 'freezing_after_wash');
  if (frost) return t('summary.dryWithFrost', { time: formatTimeFrom(frost.time, date) });
  const isMild = conditions.tempC >= THRESHOLDS.coldBelowC && conditions.tempC < THRESHOLDS.tips.moderateHeatTempC;
  const isCalm = (conditions.gustKph ?? conditions.windKph) < THRESHOLDS.tips.moderateGustKph;
  return t(isMild && isCalm ? 'summary.mildAndDry' : 'summary.dry');
}

export function describeSummary(format: Formatter, day: Assessment, recommended: WindowAssessment | undefined): string {
  if (!day.window) return joinSentences(describeNoWindow(format, day), describeOtherDay(format, recommended));
  switch (day.rule) {
    case 'rain_follows':
    case 'better_day':
      return joinSentences(describeRainAfterwards(format, day), describeOtherDay(format, recommended));
    case 'no_current_window':
    case 'rain_follows_current':
      return describeDelay(format, day);
    case 'imperfect':
      return describeImperfect(format, day);
    default:
      return describeIdeal(format, day);
  }
}
