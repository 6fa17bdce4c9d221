import { assessDays, type AdviceInput } from '../../../src/domain/advice/assessDays';
import { findRecommendedDay } from '../../../src/domain/advice/assessment';
import type { Assessment, WindowAssessment } from '../../../src/domain/advice/types';
import type { WashMode } from '../../../src/domain/settings';
import { buildTimeline } from '../../../src/domain/timeline';
import { createI18n } from '../../../src/i18n/createI18n';
import { describeDayCard } from '../../../src/i18n/describeDayCard';
import { describeNotification } from '../../../src/i18n/describeNotification';
import { describeConditions, describeReason, describeTip } from '../../../src/i18n/describeReason';
import { describeSummary } from '../../../src/i18n/describeSummary';
import { describeHourForScreenReader, describeHourStatus, describeTimeline } from '../../../src/i18n/describeTimeline';
import { describeConflict, describeHeadline } from '../../../src/i18n/describeVerdict';
import { describeOtherDayLink, describeWindow } from '../../../src/i18n/describeWindow';
import { createFormatter, type Formatter } from '../../../src/i18n/formatter';

const { t } = createI18n();

const REGIONAL_FORMATS = {
  metric: {
    units: { tempUnit: 'C', rainUnit: 'mm', windUnit: 'kph' },
    locale: { uses24HourClock: true, isMonthFirst: false },
  },
  imperial: {
    units: { tempUnit: 'F', rainUnit: 'in', windUnit: 'mph' },
    locale: { uses24HourClock: false, isMonthFirst: true },
  },
} as const;

function listWindowTexts(format: Formatter, day: WindowAssessment, washMode: WashMode): string[] {
  const { prefix, figure, caption } = describeWindow(format, day);
  const optionalTexts = [prefix, caption, describeConflict(format, day)].filter((text) => text !== null);
  const conditions = describeConditions(format, day.conditions, washMode);
  return [figure, ...optionalTexts, ...Object.values(conditions), describeOtherDayLink(format, day)];
}

function listDayTexts(format: Formatter, day: Assessment, recommended: WindowAssessment | undefined): string[] {
  return [
    describeHeadline(format, day),
    describeSummary(format, day, recommended),
    describeDayCard(format, day),
    ...day.reasons.flatMap((reason) => Object.values(describeReason({ format, day, recommended }, reason))),
    ...day.tips.flatMap((tip) => Object.values(describeTip(format, tip, day.date))),
  ];
}

/** Returns the texts of the three days, the notification and the timeline; of its hours, the first of each status. */
export function listAdviceTexts(input: AdviceInput, region: keyof typeof REGIONAL_FORMATS): string[] {
  const format = createFormatter({
    t,
    ...REGIONAL_FORMATS[region],
    timeZone: input.place.tz,
    nowMs: input.now.getTime(),
  });
  const days = assessDays(input);
  const daysWithWindow = days.filter((day) => day.window !== null);
  const timeline = buildTimeline(input, days);
  const hours = timeline.hours.filter((hour, _, all) => all.find(({ status }) => status === hour.status) === hour);
  return [
    ...days.flatMap((day) => listDayTexts(format, day, findRecommendedDay(days))),
    ...daysWithWindow.flatMap((day) => listWindowTexts(format, day, input.settings.washMode)),
    ...daysWithWindow.flatMap((day) => Object.values(describeNotification(format, day, input))),
    describeTimeline(format, timeline),
    ...hours.flatMap((hour) => [describeHourStatus(format, hour).label, describeHourForScreenReader(format, hour)]),
  ];
}
