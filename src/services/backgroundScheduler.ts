export interface BackgroundScheduler {
  /** Registers or unregisters the periodic forecast refresh. Idempotent. */
  setRefreshEnabled(isEnabled: boolean): Promise<void>;
}
