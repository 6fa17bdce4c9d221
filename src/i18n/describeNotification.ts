import type { AdviceInput } from '../domain/advice/assessDays';
import { getUsableRange } from '../domain/advice/assessment';
import type { WindowAssessment } from '../domain/advice/types';
import { joinSentences, type Formatter } from './formatter';

/** The text is read on the evening before `day`, so it holds no word that is relative to the time of scheduling. */
export function describeNotification(format: Formatter, day: WindowAssessment, { place, forecast }: AdviceInput) {
  const { t } = format;
  const stretch = t(day.latestStart === day.window.start ? 'notification.window' : 'notification.anyTime', {
    range: format.formatRange(getUsableRange(day)),
    place: place.label || t('notification.yourArea'),
  });
  const detail = t('notification.detail', {
    chance: format.formatPercent(day.outlook.peakChancePct),
    checked: format.formatDayAndTime(forecast.fetchedAt, true),
  });
  return { title: t('notification.title'), body: joinSentences(stretch, detail) };
}
