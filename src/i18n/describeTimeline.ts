import { isPeakSnow, sumPrecipitationMm, type RatedHour } from '../domain/advice/hours';
import { THRESHOLDS } from '../domain/advice/thresholds';
import { toTimeRange, type Interval } from '../domain/interval';
import type { Timeline, TimelineHour } from '../domain/timeline';
import { joinSentences, type Formatter } from './formatter';

function hasShowerRisk(hours: RatedHour[]): boolean {
  const { dryBelowChancePct, dryBelowMm } = THRESHOLDS.outlook;
  return sumPrecipitationMm(hours) >= dryBelowMm || hours.some((hour) => (hour.chancePct ?? 0) >= dryBelowChancePct);
}

function describeNoRain({ t }: Formatter, timeline: Timeline, hours: RatedHour[]): string {
  const isPartial = timeline.gaps.length > 0;
  if (hasShowerRisk(hours)) return t(isPartial ? 'timeline.summary.mostlyDrySoFar' : 'timeline.summary.mostlyDry');
  if (isPartial) return t('timeline.summary.noRainSoFar');
  return t(hours.some((hour) => hour.chancePct === null) ? 'timeline.summary.noRainForecast' : 'timeline.summary.dry');
}

function describeRainPeriod(format: Formatter, timeline: Timeline, period: Interval, isSnow: boolean): string {
  const { t } = format;
  const names = format.getPrecipitationNames(isSnow);
  const values = {
    ...names,
    start: format.formatTimeAndDay(period.startMs),
    end: format.formatTimeAndDay(period.endMs),
  };
  const hasStarted = period.startMs === timeline.startMs;
  const isEndUnknown = period.endMs === timeline.endMs || timeline.gaps.some((gap) => gap.startMs === period.endMs);
  if (hasStarted && period.endMs === timeline.endMs) return t('timeline.summary.throughout', names);
  if (isEndUnknown) return t('timeline.summary.from', values);
  if (hasStarted) return t('timeline.summary.until', values);
  const date = format.getDate(period.startMs);
  if (date !== format.getDate(period.endMs - 1)) return t('timeline.summary.between', values);
  const range = format.formatRange(toTimeRange(period));
  return t('timeline.summary.sameDay', { ...names, day: format.formatDayPhrase(date), range });
}

/** One sentence for all 48 hours. It says "dry" only of hours that are forecast with a low chance. */
export function describeTimeline(format: Formatter, timeline: Timeline): string {
  const hours = timeline.hours.flatMap((hour) => hour.weather ?? []);
  const [firstPeriod, secondPeriod] = timeline.rainPeriods;
  if (!firstPeriod) return describeNoRain(format, timeline, hours);

  const isSnow = isPeakSnow(hours);
  if (secondPeriod) {
    const values = { ...format.getPrecipitationNames(isSnow), start: format.formatTimeAndDay(firstPeriod.startMs) };
    const hasStarted = firstPeriod.startMs === timeline.startMs;
    return format.t(hasStarted ? 'timeline.summary.intermittentNow' : 'timeline.summary.intermittent', values);
  }
  const rain = describeRainPeriod(format, timeline, firstPeriod, isSnow);
  const laterHours = hours.filter((hour) => hour.startMs >= firstPeriod.endMs);
  const isLaterKnown = timeline.gaps.length === 0 && laterHours.every((hour) => hour.chancePct !== null);
  const isDryLater = laterHours.length > 0 && isLaterKnown && !hasShowerRisk(laterHours);
  return isDryLater ? format.t('timeline.summary.thenDry', { rain }) : rain;
}

/** Whether a wash fits in `hour`, and why. */
export function describeHourStatus(format: Formatter, { status, weather, hasPenaltyOnly }: TimelineHour) {
  const workableCause = weather?.penalties[0] ?? (hasPenaltyOnly ? 'adjacent_penalty' : 'workable');
  const key = status === 'workable' ? workableCause : status;
  return {
    label: format.t(`timeline.status.${key}.label`, format.getPrecipitationNames(weather?.isSnow ?? false)),
    text: format.t(`timeline.status.${key}.text`),
  };
}

export function describeHourValues(format: Formatter, weather: RatedHour): { label: string; value: string }[] {
  const { t } = format;
  const { precipMm, tempC, gustKph, cloudPct, uv } = weather.values;
  const chanceLabel = t('timeline.value.chance', format.getPrecipitationNames(weather.isSnow));
  const windLabel = t(gustKph === null ? 'timeline.value.wind' : 'timeline.value.gust');
  return [
    { label: chanceLabel, value: format.formatPercent(weather.chancePct) },
    { label: t('timeline.value.rainfall'), value: format.formatRain(precipMm) },
    { label: t('timeline.value.temperature'), value: format.formatTemperature(tempC) },
    { label: windLabel, value: format.formatSpeed(weather.peakWindKph) },
    { label: t('timeline.value.cloud'), value: format.formatPercent(cloudPct) },
    { label: t('timeline.value.uv'), value: uv === null ? t('unit.notGiven') : String(Math.round(uv)) },
  ];
}

/** The spoken form of one column of the chart. */
export function describeHourForScreenReader(format: Formatter, hour: TimelineHour): string {
  const values = hour.weather ? describeHourValues(format, hour.weather) : [];
  const valueTexts = values.map((value) => format.t('common.labelled', value));
  return joinSentences(
    `${format.formatDayAndTime(hour.startMs)}.`,
    describeHourStatus(format, hour).text,
    valueTexts.join(', '),
  );
}
