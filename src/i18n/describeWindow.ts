import { getUsableRange } from '../domain/advice/assessment';
import type { WindowAssessment } from '../domain/advice/types';
import { toInterval } from '../domain/interval';
import { MINUTE_MS } from '../domain/localTime';
import type { Formatter } from './formatter';

export type WindowText = {
  /** "Any time", when `figure` is a stretch longer than the wash. */
  prefix: string | null;
  figure: string;
  caption: string | null;
  /** True for a window that rain would undo, which must not look like the time to wash. */
  isFollowedByRain: boolean;
};

function describeCaption(format: Formatter, day: WindowAssessment): string {
  const { t } = format;
  const { window, latestStart, tips, reasons } = day;
  const hasWetRoads = tips.some(({ kind }) => kind === 'wet_roads');
  if (latestStart !== window.start && !hasWetRoads) {
    return t('window.latestStart', { time: format.formatTime(latestStart) });
  }
  const rain = reasons.find((reason) => reason.factor === 'rain');
  if (rain?.periods.some(({ end }) => end === window.start)) {
    return t('window.afterRain', format.getPrecipitationNames(rain.isSnow));
  }
  const { startMs, endMs } = toInterval(window);
  return t('window.duration', { minutes: (endMs - startMs) / MINUTE_MS });
}

export function describeWindow(format: Formatter, day: WindowAssessment): WindowText {
  const { t } = format;
  const range = format.formatRange(day.window);
  if (day.rule === 'rain_follows') {
    const figure = t('window.thenRain', { ...format.getPrecipitationNames(day.outlook.isSnow), range });
    return { prefix: null, figure, caption: null, isFollowedByRain: true };
  }
  if (day.isToday || day.latestStart === day.window.start) {
    return { prefix: null, figure: range, caption: describeCaption(format, day), isFollowedByRain: false };
  }
  const figure = format.formatRange(getUsableRange(day));
  return { prefix: t('window.anyTime'), figure, caption: t('window.best', { range }), isFollowedByRain: false };
}

export function describeAlternativeWindow(format: Formatter, day: WindowAssessment): string | null {
  if (!day.alternativeWindow) return null;
  return format.t('window.alternative', {
    ...format.getPrecipitationNames(day.outlook.isSnow),
    day: format.formatDayPhrase(day.date),
    range: format.formatRange(day.alternativeWindow),
  });
}

export function describeOtherDayLink(format: Formatter, recommended: WindowAssessment): string {
  const range = format.formatRange(getUsableRange(recommended));
  return format.t('window.otherDay', { day: format.formatDayPhrase(recommended.date), range });
}
