import type { Clock } from '../../src/services/clock';

export type FakeClock = Clock & { setNow(instant: string): void };

/** A clock that moves only through `setNow`. */
export function createFakeClock(initialInstant: string): FakeClock {
  let instant = initialInstant;
  return {
    getNow: () => new Date(instant),
    setNow(nextInstant) {
      instant = nextInstant;
    },
  };
}
