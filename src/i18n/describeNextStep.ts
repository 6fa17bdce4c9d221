import type { Assessment, WindowAssessment } from '../domain/advice/types';
import type { Formatter } from './formatter';

export type Explanation = { text: string; fix: string };

export type ReasonContext = { format: Formatter; day: Assessment; recommended: WindowAssessment | undefined };

/** The fix for the reason that rules a day out. */
export function describeNextStep({ format, recommended }: ReasonContext): string {
  if (!recommended) return format.t('reason.checkTomorrow');
  const day = format.formatDayPhrase(recommended.date);
  return format.t('reason.washOtherDay', { day, time: format.formatTime(recommended.window.start) });
}

/** The fix for rain that falls after the window. */
export function describeRainAfterwardsFix(context: ReasonContext): string {
  const { format, day } = context;
  const { t } = format;
  if (day.rule === 'better_day') return `${t('reason.rain.spots')} ${describeNextStep(context)}`;
  if (day.rule === 'rain_follows_current') return t('reason.rain.passes');
  if (day.rule !== 'rain_follows') return `${t('reason.rain.spots')} ${t('reason.rain.cover')}`;
  const nextStep =
    day.alternativeWindow && !context.recommended
      ? t('reason.rain.afterwards', { time: format.formatTime(day.alternativeWindow.start) })
      : describeNextStep(context);
  return `${t('reason.rain.undoes')} ${nextStep}`;
}
