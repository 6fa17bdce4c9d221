import type { Forecast } from '../forecast';
import { clipInterval, findGaps, mergeIntervals, toTimeRange, type TimeRange } from '../interval';
import { addDays, getLocalDate, toIsoString } from '../localTime';
import type { Place } from '../place';
import type { AdviceSettings } from '../settings';
import { listBands } from './bands';
import { getQuality, type Candidate } from './candidates';
import { buildDay, getRemainingDaylight, type Day } from './day';
import { getMaximum, getOverlappingHours, rateForecast } from './hours';
import { buildOutlook } from './outlook';
import { findLatestStartMs, planDay, type AdviceContext, type DayPlan } from './planDay';
import { listReasons } from './reasons';
import { selectRecommendedDate } from './recommendation';
import { listTips } from './tips';
import type { Assessment, Daylight, WindowConditions } from './types';
import { decideVerdict } from './verdict';

const DAY_OFFSETS = [0, 1, 2];

export type AdviceInput = { forecast: Forecast; place: Place; settings: AdviceSettings; now: Date };

function describeDaylight({ daylight, startMs, endMs }: Day): Daylight | null {
  if (!daylight) return null;
  return { ...toTimeRange(daylight), hasSunrise: daylight.startMs !== startMs, hasSunset: daylight.endMs !== endMs };
}

function listRainPeriods(day: Day, { forecast }: AdviceContext): TimeRange[] {
  const bounds = day.daylight ?? day;
  const wetHours = getOverlappingHours(forecast.hours, bounds).filter((hour) => hour.blockers.includes('rain'));
  return mergeIntervals(wetHours).map((run) => toTimeRange(clipInterval(run, bounds)));
}

function listForecastGaps(day: Day, { forecast, nowMs }: AdviceContext): TimeRange[] {
  const remainingDaylight = getRemainingDaylight(day, nowMs);
  return remainingDaylight ? findGaps(remainingDaylight, forecast.coverage).map(toTimeRange) : [];
}

function describeConditions(window: Candidate): WindowConditions {
  const values = window.hours.map((hour) => hour.values);
  return {
    quality: getQuality(window),
    penalties: window.penalties,
    tempC: Math.max(...values.map(({ tempC }) => tempC)),
    windKph: Math.max(...values.map(({ windKph }) => windKph)),
    gustKph: getMaximum(values.map(({ gustKph }) => gustKph)),
  };
}

function assessDay(plan: DayPlan, laterPlans: DayPlan[], context: AdviceContext): Assessment {
  const { day, selected, candidates } = plan;
  const decision = decideVerdict(plan, laterPlans);
  const outlook = selected ? buildOutlook(context.forecast, selected.endMs) : null;
  const isFollowedByRain = decision.rule === 'rain_follows';
  const alternative = isFollowedByRain ? candidates.find((candidate) => candidate.rating === 'dry') : undefined;

  const advice = {
    ...decision,
    date: day.date,
    isToday: plan.isToday,
    recommended: false,
    hasCurrentWindow: plan.current !== undefined,
    alternativeWindow: alternative ? toTimeRange(alternative) : null,
    reasons: listReasons(plan, decision.rule, outlook, context),
    daylight: describeDaylight(day),
    bands: listBands(candidates),
    rainPeriods: listRainPeriods(day, context),
    forecastGaps: listForecastGaps(day, context),
  };
  if (!selected || !outlook) {
    return { ...advice, window: null, latestStart: null, outlook: null, conditions: null, tips: [] };
  }
  return {
    ...advice,
    window: toTimeRange(selected),
    latestStart: toIsoString(findLatestStartMs(candidates, selected)),
    outlook,
    conditions: describeConditions(selected),
    tips: listTips(isFollowedByRain ? alternative : selected, outlook, context),
  };
}

/** Returns the assessments of today, tomorrow and the day after, by the dates of the place's zone. */
export function assessDays({ forecast, place, settings, now }: AdviceInput): Assessment[] {
  const context = { forecast: rateForecast(forecast, settings.washMode), settings, nowMs: now.getTime() };
  const today = getLocalDate(context.nowMs, place.tz);

  const plans = DAY_OFFSETS.map((dayOffset) => {
    const day = buildDay(addDays(today, dayOffset), place, forecast.days, settings.availability);
    return planDay(day, dayOffset === 0, context);
  });
  const assessments = plans.map((plan, index) => assessDay(plan, plans.slice(index + 1), context));
  const recommendedDate = selectRecommendedDate(assessments);
  return assessments.map((assessment) => ({ ...assessment, recommended: assessment.date === recommendedDate }));
}
