import * as Location from 'expo-location';
import { MINUTE_MS } from '../../domain/localTime';
import type { LocationProvider } from '../../services/locationProvider';

const POSITION_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Low,
  // Android's dialog asks the user to enable Google's network location service.
  mayShowUserSettingsDialog: false,
  // On Android this is the maximum age of a cached position. With only the coarse permission, the system rate-limits
  // new positions to about one in ten minutes, so the default of 5 seconds would stall a repeated request.
  timeInterval: 15 * MINUTE_MS,
};

export function createLocationProvider(): LocationProvider {
  return {
    hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
    requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
    async getCoordinates() {
      const { coords } = await Location.getCurrentPositionAsync(POSITION_OPTIONS);
      return { lat: coords.latitude, lon: coords.longitude };
    },
  };
}
