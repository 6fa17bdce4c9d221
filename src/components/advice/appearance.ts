// The icon, tone, sky and scene that stand for each domain value.
import { isForecastMissing } from '../../domain/advice/assessment';
import type { Assessment, Outlook, Reason, Tip, Verdict } from '../../domain/advice/types';
import type { WashMode } from '../../domain/settings';
import { isSnowReason } from '../../i18n/describeVerdict';
import type { SkyName } from '../../theme/colors';
import type { Appearance } from '../base/Badge';
import type { IconName } from '../base/icons';
import type { SceneName } from '../scene/Scene';

export const VERDICT_APPEARANCE: Record<Verdict | 'no_forecast', Appearance> = {
  good: { icon: 'Check', tone: 'good' },
  workable: { icon: 'Minus', tone: 'workable' },
  wait: { icon: 'Clock', tone: 'wait' },
  not_today: { icon: 'X', tone: 'not_today' },
  no_forecast: { icon: 'CircleDashed', tone: 'neutral' },
};

export const WASH_MODE_ICONS: Record<WashMode, IconName> = { home: 'House', carwash: 'Warehouse' };

export const TIP_ICONS: Record<Tip['kind'], IconName> = {
  freezing_after_wash: 'Snowflake',
  wet_roads: 'Droplets',
  moderate_heat: 'Sun',
  moderate_gust: 'Wind',
  trace_rain: 'CloudDrizzle',
};

const FACTOR_ICONS: Record<Reason['factor'], IconName> = {
  rain: 'CloudRain',
  freezing: 'Snowflake',
  wind: 'Wind',
  heat: 'Sun',
  cold: 'ThermometerSnowflake',
  daylight: 'Moon',
  availability: 'CalendarClock',
  no_forecast: 'CircleDashed',
  outlook: 'CloudRain',
};

export function getPrecipitationIcon(isSnow: boolean): IconName {
  return isSnow ? 'CloudSnow' : 'CloudRain';
}

export function getOutlookIcon(outlook: Outlook): IconName {
  if (outlook.rainStart) return getPrecipitationIcon(outlook.isSnow);
  return outlook.rating === 'dry' ? 'Sun' : 'CircleDashed';
}

export function getRatingAppearance(outlook: Outlook): Appearance {
  if (outlook.rating === 'dry') return { icon: 'Check', tone: 'good' };
  if (outlook.rating === 'uncertain') return { icon: 'CircleQuestionMark', tone: 'workable' };
  return { icon: getPrecipitationIcon(outlook.isSnow), tone: 'not_today' };
}

export function getReasonIcon(reason: Reason): IconName {
  if (reason.factor === 'outlook') return getOutlookIcon(reason.outlook);
  return isSnowReason(reason) ? 'CloudSnow' : FACTOR_ICONS[reason.factor];
}

export function getReasonAppearance(reason: Reason, day: Assessment): Appearance {
  const icon = getReasonIcon(reason);
  if (reason.factor === 'no_forecast') return { icon, tone: 'neutral' };
  if (reason.factor === 'daylight' || reason.factor === 'availability') return { icon, tone: 'wait' };
  const isMinor = reason.factor === 'heat' || reason.factor === 'cold' || day.verdict === 'good';
  return { icon, tone: isMinor ? 'workable' : day.verdict };
}

/** The scene shows the cause of the verdict. */
export function getScene(day: Assessment): SceneName {
  const [reason] = day.reasons;
  if (day.verdict === 'good' || !reason) return 'good';
  if (isSnowReason(reason)) return 'snow';
  switch (reason.factor) {
    case 'rain':
    case 'wind':
    case 'heat':
    case 'cold':
      return reason.factor;
    case 'freezing':
      return 'frost';
    case 'daylight':
      return reason.cause === 'too_late' ? 'partlyCloudy' : 'night';
    case 'outlook':
      if (reason.cause === 'rain_likely') return 'rain';
      return reason.cause === 'rain_possible' ? 'overcast' : 'partlyCloudy';
    case 'availability':
      return 'partlyCloudy';
    case 'no_forecast':
      return 'cloudy';
  }
}

export function getSky(day: Assessment): SkyName {
  if (isForecastMissing(day)) return 'not_today';
  return day.reasons[0]?.factor === 'daylight' ? 'night' : day.verdict;
}
