import type { WindowAssessment } from '../domain/advice/types';
import type { Formatter } from './formatter';

/** The outlook in a few words. */
export function describeOutlookLead(format: Formatter, { outlook, date }: WindowAssessment): string {
  const { t } = format;
  if (outlook.rainStart) {
    const values = {
      ...format.getPrecipitationNames(outlook.isSnow),
      time: format.formatTimeFrom(outlook.rainStart, date),
    };
    return t(outlook.rating === 'rain_likely' ? 'outlook.rainFrom' : 'outlook.rainPossibleFrom', values);
  }
  if (outlook.rating === 'dry') return t('outlook.dry');
  if (outlook.cause === 'chance_missing') return t(outlook.totalMm > 0 ? 'outlook.littleRain' : 'outlook.noRain');
  return t(outlook.totalMm > 0 ? 'outlook.littleRainSoFar' : 'outlook.noRainSoFar');
}

export function describeTruncation(format: Formatter, { outlook }: WindowAssessment): string | null {
  return outlook.truncated ? format.t('outlook.truncated', { time: format.formatTimeAndDay(outlook.spanEnd) }) : null;
}
