import type { TimeRange } from '../interval';

export type Blocker = 'rain' | 'freezing' | 'wind';
export type Penalty = 'heat' | 'cold';
export type WeatherFactor = Blocker | Penalty;

export type Verdict = 'good' | 'workable' | 'wait' | 'not_today';
export type Conflict = 'fine_now_rain_later' | 'poor_now_dry_later';

/** The first rule of the verdict table that matched. */
export type VerdictRule =
  'no_window' | 'rain_follows' | 'no_current_window' | 'rain_follows_current' | 'better_day' | 'imperfect' | 'ideal';

export type OutlookRating = 'dry' | 'uncertain' | 'rain_likely';

/** Why an outlook is not dry. */
export type OutlookCause = 'rain_likely' | 'rain_possible' | 'truncated' | 'gap' | 'chance_missing';

export type OutlookHour = TimeRange & { chancePct: number | null; precipMm: number };

export type Outlook = {
  rating: OutlookRating;
  cause: OutlookCause | null;
  peakChancePct: number | null;
  totalMm: number;
  spanEnd: string;
  truncated: boolean;
  /** Null unless `cause` is `rain_likely` or `rain_possible`. */
  rainStart: string | null;
  isSnow: boolean;
  hours: OutlookHour[];
};

/** A run of hours with one factor, clipped to the day's remaining daylight. The flags mark a clipped side. */
export type Period = TimeRange & { isFromStart: boolean; isUntilEnd: boolean };

type MildestHour = { time: string; tempC: number; isFreezing: boolean };

export type WeatherReason = { periods: Period[] } & (
  | { factor: 'rain'; isSnow: boolean; peakChancePct: number | null; peakMm: number }
  | { factor: 'wind'; peakKph: number; isGust: boolean }
  | { factor: 'heat'; peakTempC: number; isExtreme: boolean; coolerTime: string | null }
  | { factor: 'cold' | 'freezing'; lowestTempC: number; mildestHour: MildestHour | null }
);

export type DaylightReason =
  | { factor: 'daylight'; cause: 'polar_night' | 'too_short' }
  | { factor: 'daylight'; cause: 'before_sunrise' | 'too_late' | 'after_sunset'; sunTime: string };

export type AvailabilityReason = {
  factor: 'availability';
  cause: 'not_started' | 'ended' | 'no_fit';
  range: TimeRange;
};

export type OutlookReason = { factor: 'outlook'; cause: OutlookCause; outlook: Outlook };

export type Reason =
  | WeatherReason
  | DaylightReason
  | AvailabilityReason
  | OutlookReason
  | { factor: 'no_forecast'; horizonEnd: string | null };

export type Tip =
  | { kind: 'freezing_after_wash'; time: string }
  | { kind: 'wet_roads'; time: string }
  | { kind: 'moderate_heat'; tempC: number }
  | { kind: 'moderate_gust'; gustKph: number }
  | { kind: 'trace_rain' };

export type WindowQuality = 'good' | 'workable' | 'rain_follows';

/** A range that candidate windows cover, with the best quality among them. */
export type Band = TimeRange & { quality: WindowQuality };

/** A side on which the sun does not cross the horizon is the local midnight, and its flag is false. */
export type Daylight = TimeRange & { hasSunrise: boolean; hasSunset: boolean };

export type WindowConditions = {
  quality: WindowQuality;
  penalties: Penalty[];
  tempC: number;
  windKph: number;
  gustKph: number | null;
};

type WithWindow = { window: TimeRange; latestStart: string; outlook: Outlook; conditions: WindowConditions };
type WithoutWindow = { window: null; latestStart: null; outlook: null; conditions: null };

type DayAdvice = {
  date: string;
  isToday: boolean;
  verdict: Verdict;
  rule: VerdictRule;
  conflict: Conflict | null;
  recommended: boolean;
  hasCurrentWindow: boolean;
  alternativeWindow: TimeRange | null;
  /** The reason that decides the verdict comes first. */
  reasons: Reason[];
  tips: Tip[];
  /** Null in the polar night. */
  daylight: Daylight | null;
  bands: Band[];
  rainPeriods: TimeRange[];
  /** The parts of the remaining daylight without forecast hours. */
  forecastGaps: TimeRange[];
};

export type WindowAssessment = DayAdvice & WithWindow;
export type Assessment = WindowAssessment | (DayAdvice & WithoutWindow);
