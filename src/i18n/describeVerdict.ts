import { isForecastMissing } from '../domain/advice/assessment';
import type { Assessment, Reason, Verdict } from '../domain/advice/types';
import type { Formatter } from './formatter';

export function describeHeadline({ t }: Formatter, day: Assessment): string {
  if (isForecastMissing(day)) return t('verdict.noForecast');
  return t(`verdict.${day.isToday ? 'today' : 'later'}.${day.verdict}`);
}

export type DayLabel = { text: string; verdict: Verdict | 'no_forecast' };

/** The verdict among the three days, where today competes on its window and not on the present. */
export function describeDayLabel(format: Formatter, day: Assessment): DayLabel {
  if (day.window && day.conditions.quality === 'good' && day.verdict !== 'good') {
    return { text: format.t('verdict.goodFrom', { time: format.formatTime(day.window.start) }), verdict: 'good' };
  }
  return { text: describeHeadline(format, day), verdict: isForecastMissing(day) ? 'no_forecast' : day.verdict };
}

export function isSnowReason(reason: Reason | undefined): boolean {
  if (reason?.factor === 'outlook') return reason.outlook.isSnow;
  return reason?.factor === 'rain' && reason.isSnow;
}

function describeDryLater(format: Formatter, reason: Reason | undefined): string {
  const { t } = format;
  switch (reason?.factor) {
    case 'rain':
      if (reason.periods[0]?.isFromStart) return t(`conflict.dryLater.${reason.isSnow ? 'snow' : 'rain'}`);
      return t('conflict.dryLater.rainSoon', format.getPrecipitationNames(reason.isSnow));
    case 'freezing':
    case 'wind':
    case 'daylight':
    case 'availability':
      return t(`conflict.dryLater.${reason.factor}`);
    default:
      return t('conflict.dryLater.no_forecast');
  }
}

export function describeConflict(format: Formatter, day: Assessment): string | null {
  if (!day.conflict || !day.window) return null;
  const [reason] = day.reasons;
  if (day.conflict === 'poor_now_dry_later') return describeDryLater(format, reason);
  const names = format.getPrecipitationNames(day.rule === 'rain_follows' ? day.outlook.isSnow : isSnowReason(reason));
  if (day.hasCurrentWindow) return format.t('conflict.rainComing', names);
  return format.t('conflict.rainFollows', { ...names, time: format.formatTime(day.window.start) });
}
