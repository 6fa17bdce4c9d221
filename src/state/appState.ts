import type { AdviceInput } from '../domain/advice/assessDays';
import type { Assessment } from '../domain/advice/types';
import type { Place } from '../domain/place';
import type { AdConsent } from '../services/adProvider';
import type { LocalePreferences } from '../services/deviceLocale';
import type { RecordName, Records } from './records';

export type Advice = AdviceInput & { assessments: Assessment[] };

/** `offline`: no provider could be reached. `unconfigured`: the build has neither an API key nor a contact. */
export type RefreshFailure = 'offline' | 'error' | 'unconfigured';

export type LocationStatus = 'idle' | 'locating' | 'denied' | 'unavailable';

type NotificationProblem = 'permission_denied' | 'scheduling_failed';

type Price = { status: 'loading' | 'unreachable' } | { status: 'loaded'; text: string };

export type PurchaseStatus =
  'idle' | 'purchasing' | 'restoring' | 'pending' | 'failed' | 'store_unreachable' | 'nothing_to_restore' | 'restored';

/** Values are immutable: a change replaces a whole field through `updateState`. */
export type AppState = Records & {
  isLoaded: boolean;
  /** The records whose last read or write failed. */
  failedRecords: RecordName[];
  /** The clock, rounded down to the minute. */
  nowMs: number;
  locale: LocalePreferences;
  /** Derived from the other fields; null without a usable forecast for the active place. */
  advice: Advice | null;
  isRefreshing: boolean;
  refreshFailure: RefreshFailure | null;
  locationStatus: LocationStatus;
  notificationProblem: NotificationProblem | null;
  /** The date of a tapped notification, until the navigator has opened it. */
  requestedDate: string | null;
  price: Price;
  purchaseStatus: PurchaseStatus;
  /** True once the store has answered whether the user owns the ad removal. */
  isOwnershipChecked: boolean;
  adConsent: AdConsent | null;
};

/** `places.device` exists only while the device location is selected and permitted. */
export function getActivePlace({ places }: Pick<AppState, 'places'>): Place | null {
  return places.device ?? places.saved;
}

export function isFirstRunComplete(state: Pick<AppState, 'places' | 'settings'>): boolean {
  return getActivePlace(state) !== null || state.settings.useDeviceLocation;
}
