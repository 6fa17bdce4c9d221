import type { Coordinates } from '../domain/place';

export interface LocationProvider {
  /** Shows no prompt. */
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system still allows it, and returns whether permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Returns an approximate position. Rejects when there is none, and may never settle: the caller sets the timeout. */
  getCoordinates(): Promise<Coordinates>;
}
