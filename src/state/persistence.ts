import { getCurrentMinuteMs, updateState, type Store } from './createStore';
import { createDefaultRecords, encodeRecord, readRecord, RECORD_NAMES, type RecordName, type Records } from './records';

async function readAllRecords(store: Store): Promise<void> {
  const { services, state, tasks } = store;
  const records = createDefaultRecords(state.locale);
  const readInto = async <Name extends RecordName>(name: Name) => {
    try {
      records[name] = await readRecord(services.storage, name, records[name]);
    } catch {
      tasks.unreadRecords.add(name);
    }
  };
  await Promise.all(RECORD_NAMES.map(readInto));
  const nowMs = getCurrentMinuteMs(services.clock);
  updateState(store, { ...records, nowMs, failedRecords: [...tasks.unreadRecords], isLoaded: true });
}

/** Reads the stored records into the state, once per store. Never rejects. */
export function loadRecords(store: Store): Promise<void> {
  store.tasks.loading ??= readAllRecords(store);
  return store.tasks.loading;
}

/** A record that could not be read is read again first, so that defaults never overwrite stored values. */
async function writeRecord<Name extends RecordName>(store: Store, name: Name): Promise<void> {
  const { services, state, tasks } = store;
  if (tasks.unreadRecords.has(name)) {
    const storedRecord = await readRecord(services.storage, name, createDefaultRecords(state.locale)[name]);
    updateState(store, { [name]: { ...storedRecord, ...tasks.unsavedChanges[name] } });
    tasks.unreadRecords.delete(name);
  }
  await services.storage.setItem(name, encodeRecord(state[name]));
}

function setRecordFailed(store: Store, name: RecordName, hasFailed: boolean): void {
  const { failedRecords } = store.state;
  if (failedRecords.includes(name) === hasFailed) return;
  updateState(store, {
    failedRecords: hasFailed ? [...failedRecords, name] : failedRecords.filter((failedName) => failedName !== name),
  });
}

/** Applies `changes` to the state at once, then stores the record. A storage failure is listed in `failedRecords`. */
export function saveRecord<Name extends RecordName>(
  store: Store,
  name: Name,
  changes: Partial<Records[Name]>,
): Promise<void> {
  const { state, tasks } = store;
  updateState(store, { [name]: { ...state[name], ...changes } });
  if (tasks.unreadRecords.has(name)) tasks.unsavedChanges[name] = { ...tasks.unsavedChanges[name], ...changes };
  return tasks.storageQueue.enqueue(() =>
    writeRecord(store, name).then(
      () => setRecordFailed(store, name, false),
      () => setRecordFailed(store, name, true),
    ),
  );
}

export async function retryFailedRecords(store: Store): Promise<void> {
  await Promise.all(store.state.failedRecords.map((name) => saveRecord(store, name, {})));
}
