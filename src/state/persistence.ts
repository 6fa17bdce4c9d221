import { getCurrentMinuteMs, updateState, type Store } from './createStore';
import { createDefaultRecords, encodeRecord, readRecord, RECORD_NAMES, type RecordName, type Records } from './records';
import { rejectAfterTimeout } from './timeout';

/** Replaces the defaults of an unread record with its stored value, and applies the updates made in the meantime. */
async function readIfUnread(store: Store, name: RecordName): Promise<void> {
  const { services, state, tasks } = store;
  if (!tasks.unreadRecords.has(name)) return;
  const record = await rejectAfterTimeout(readRecord(services.storage, name, createDefaultRecords(state.locale)[name]));
  // `saveRecord` may have replaced the whole record during the read.
  const updates = tasks.unreadRecords.get(name);
  if (!updates) return;
  tasks.unreadRecords.delete(name);
  updateState(store, { [name]: record });
  updates.forEach((applyUpdate) => applyUpdate());
}

/** An unread record is read first, so that defaults never overwrite stored values. */
async function writeRecord(store: Store, name: RecordName): Promise<void> {
  await readIfUnread(store, name);
  await rejectAfterTimeout(store.services.storage.setItem(name, encodeRecord(store.state[name])));
}

/** Updates `failedRecords` with the outcome of `operation`. Never rejects. */
async function trackFailure(store: Store, name: RecordName, operation: Promise<void>): Promise<void> {
  const hasFailed = await operation.then(
    () => false,
    () => true,
  );
  const { failedRecords } = store.state;
  if (failedRecords.includes(name) === hasFailed) return;
  updateState(store, {
    failedRecords: hasFailed ? [...failedRecords, name] : failedRecords.filter((failedName) => failedName !== name),
  });
}

async function readAllRecords(store: Store): Promise<void> {
  await Promise.all(RECORD_NAMES.map((name) => trackFailure(store, name, readIfUnread(store, name))));
  updateState(store, { nowMs: getCurrentMinuteMs(store.services.clock), isLoaded: true });
}

/** Reads the stored records into the state, once per store. Never rejects. */
export function loadRecords(store: Store): Promise<void> {
  store.tasks.loading ??= store.tasks.storageQueue.enqueue(() => readAllRecords(store));
  return store.tasks.loading;
}

/**
 * Applies `update` to the state at once, then stores the record. A storage failure is listed in `failedRecords`.
 * For an unread record, `update` is called again with the stored value.
 */
export function updateRecord<Name extends RecordName>(
  store: Store,
  name: Name,
  update: (record: Records[Name]) => Records[Name],
): Promise<void> {
  const applyUpdate = () => updateState(store, { [name]: update(store.state[name]) });
  applyUpdate();
  store.tasks.unreadRecords.get(name)?.push(applyUpdate);
  return store.tasks.storageQueue.enqueue(() => trackFailure(store, name, writeRecord(store, name)));
}

/** `updateRecord` for whole fields. `changes` with every field replace the record even if it cannot be read. */
export function saveRecord<Name extends RecordName>(
  store: Store,
  name: Name,
  changes: Partial<Records[Name]>,
): Promise<void> {
  if (Object.keys(store.state[name]).every((field) => field in changes)) store.tasks.unreadRecords.delete(name);
  return updateRecord(store, name, (record) => ({ ...record, ...changes }));
}

function retryRecord(store: Store, name: RecordName): Promise<void> {
  return store.tasks.storageQueue.enqueue(() => {
    const isUnreadAndUnchanged = store.tasks.unreadRecords.get(name)?.length === 0;
    return trackFailure(store, name, isUnreadAndUnchanged ? readIfUnread(store, name) : writeRecord(store, name));
  });
}

export async function retryFailedRecords(store: Store): Promise<void> {
  await Promise.all(store.state.failedRecords.map((name) => retryRecord(store, name)));
}

export function waitForWrites(store: Store): Promise<void> {
  return store.tasks.storageQueue.enqueue(() => Promise.resolve());
}
