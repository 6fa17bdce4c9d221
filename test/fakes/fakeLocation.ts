import type { Coordinates } from '../../src/domain/place';
import type { LocationProvider } from '../../src/services/locationProvider';

export type FakeLocation = LocationProvider & {
  isPermitted: boolean;
  position: Coordinates | 'unavailable' | 'no_answer';
  positionRequestCount: number;
};

/** Starts permitted, at a precise position in Portland, Oregon. */
export function createFakeLocation(): FakeLocation {
  const location: FakeLocation = {
    isPermitted: true,
    position: { lat: 45.523064, lon: -122.676483 },
    positionRequestCount: 0,
    hasPermission: async () => location.isPermitted,
    requestPermission: async () => location.isPermitted,
    async getCoordinates() {
      location.positionRequestCount += 1;
      if (location.position === 'unavailable') throw new Error('Location services are disabled');
      return location.position === 'no_answer' ? new Promise(() => undefined) : location.position;
    },
  };
  return location;
}
