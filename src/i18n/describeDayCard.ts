import type { Assessment, Outlook } from '../domain/advice/types';
import { describeOutlookLead, describeTruncation } from './describeOutlook';
import { describeNoWindow } from './describeSummary';
import { describeDayLabel } from './describeVerdict';
import { describeAlternativeWindow, describeWindow } from './describeWindow';
import type { Formatter } from './formatter';

/** "peak 80% · 4.2 mm". */
export function describeOutlookFigures(format: Formatter, { peakChancePct, totalMm }: Outlook): string {
  const amount = format.formatRain(totalMm);
  if (peakChancePct === null) return format.t('outlook.figuresWithoutChance', { amount });
  return format.t('outlook.figures', { chance: format.formatPercent(peakChancePct), amount });
}

function listDetails(format: Formatter, day: Assessment): (string | null)[] {
  if (!day.window) return [describeNoWindow(format, day)];
  const { prefix, figure } = describeWindow(format, day);
  return [
    prefix ? `${prefix} ${figure}` : figure,
    describeAlternativeWindow(format, day),
    describeOutlookLead(format, day),
    describeOutlookFigures(format, day.outlook),
    describeTruncation(format, day),
  ];
}

/** The spoken form of a day card. */
export function describeDayCard(format: Formatter, day: Assessment): string {
  const parts = [
    format.formatDayName(day.date),
    describeDayLabel(format, day).text,
    day.recommended ? format.t('days.recommended') : null,
    ...listDetails(format, day),
  ];
  return parts.filter(Boolean).join(', ');
}
