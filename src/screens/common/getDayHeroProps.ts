import { getScene } from '../../components/advice/appearance';
import { findRecommendedDay } from '../../domain/advice/assessment';
import type { Assessment } from '../../domain/advice/types';
import { describeSummary } from '../../i18n/describeSummary';
import { describeHeadline } from '../../i18n/describeVerdict';
import type { Formatter } from '../../i18n/formatter';
import type { Advice } from '../../state/appState';

export function getDayHeroProps(format: Formatter, advice: Advice, day: Assessment) {
  return {
    headline: describeHeadline(format, day),
    summary: describeSummary(format, day, findRecommendedDay(advice.assessments)),
    scene: getScene(day),
  };
}
