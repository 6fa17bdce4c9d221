import type { i18n } from 'i18next';
import { proxy, ref } from 'valtio/vanilla';
import { MINUTE_MS } from '../domain/localTime';
import { createI18n } from '../i18n/createI18n';
import type { Clock } from '../services/clock';
import type { Services } from '../services/services';
import type { AppState } from './appState';
import { deriveAdvice } from './deriveAdvice';
import { createDefaultRecords, RECORD_NAMES, type RecordName } from './records';
import { createTaskQueue, type TaskQueue } from './taskQueue';

/** Work in progress, which no screen shows. */
type Tasks = {
  loading: Promise<void> | null;
  refresh: { placeId: string; promise: Promise<void> } | null;
  adStart: Promise<void> | null;
  purchaseStatusChangedAtMs: number;
  /** Incremented by each location request or place selection, to invalidate the earlier request. */
  locationRequestId: number;
  storageQueue: TaskQueue;
  /** The records whose stored value is not known yet, each with the updates to apply again once it is. */
  unreadRecords: Map<RecordName, (() => void)[]>;
  /** Incremented by each change of the notification toggle, to invalidate the earlier permission request. */
  notificationToggleId: number;
  notificationQueue: TaskQueue;
  /** What this process last applied to the notification scheduler; null before the first synchronisation. */
  notificationSignature: string | null;
};

export type Store = { services: Services; i18n: i18n; state: AppState; tasks: Tasks };

export function getCurrentMinuteMs(clock: Clock): number {
  return Math.floor(clock.getNow().getTime() / MINUTE_MS) * MINUTE_MS;
}

/** Marks each object value with `ref`, so that valtio tracks the field without proxying the value's contents. */
function markRefs<Fields extends Partial<AppState>>(fields: Fields): Fields {
  for (const value of Object.values(fields)) {
    if (typeof value === 'object' && value !== null) ref(value);
  }
  return fields;
}

/** The only writer of `store.state`. It keeps `advice` consistent with the fields that it derives from. */
export function updateState({ state }: Store, changes: Partial<AppState>): void {
  Object.assign(state, markRefs(changes));
  Object.assign(state, markRefs({ advice: deriveAdvice(state) }));
}

/** Starts no I/O; `loadRecords` and `resumeApp` do. */
export function createStore(services: Services): Store {
  const locale = services.locale.getPreferences();
  const initialState: AppState = {
    ...createDefaultRecords(locale),
    isLoaded: false,
    failedRecords: [],
    nowMs: getCurrentMinuteMs(services.clock),
    locale,
    advice: null,
    isRefreshing: false,
    refreshFailure: null,
    locationStatus: 'idle',
    notificationProblem: null,
    requestedDate: null,
    price: { status: 'loading' },
    purchaseStatus: 'idle',
    isOwnershipChecked: false,
    adConsent: null,
  };
  const tasks: Tasks = {
    loading: null,
    refresh: null,
    adStart: null,
    purchaseStatusChangedAtMs: 0,
    locationRequestId: 0,
    storageQueue: createTaskQueue(),
    unreadRecords: new Map(RECORD_NAMES.map((name) => [name, []])),
    notificationToggleId: 0,
    notificationQueue: createTaskQueue(),
    notificationSignature: null,
  };
  return { services, i18n: createI18n(), state: proxy(markRefs(initialState)), tasks };
}
