import * as Location from 'expo-location';
import { createLocationProvider } from '../../../src/adapters/native/locationProvider';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const library = jest.mocked(Location);
const COARSE_GRANT = { granted: true, android: { accuracy: 'coarse' } } as Location.LocationPermissionResponse;
const POSITION = { coords: { latitude: 45.5231, longitude: -122.6765, altitude: 15 } } as Location.LocationObject;

beforeEach(() => {
  jest.clearAllMocks();
  library.getForegroundPermissionsAsync.mockResolvedValue(COARSE_GRANT);
  library.getCurrentPositionAsync.mockResolvedValue(POSITION);
});

test('a coarse grant counts as permission', async () => {
  expect(await createLocationProvider().hasPermission()).toBe(true);
});

test('checking the permission shows no prompt', async () => {
  await createLocationProvider().hasPermission();

  expect(library.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test.each([true, false])('requestPermission returns %s as the prompt does', async (granted) => {
  library.requestForegroundPermissionsAsync.mockResolvedValue({ ...COARSE_GRANT, granted });

  expect(await createLocationProvider().requestPermission()).toBe(granted);
});

test('getCoordinates returns only the latitude and longitude', async () => {
  expect(await createLocationProvider().getCoordinates()).toEqual({ lat: 45.5231, lon: -122.6765 });
});

test("the position is requested at low accuracy, without Google's settings dialog", async () => {
  await createLocationProvider().getCoordinates();

  expect(library.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ accuracy: Location.Accuracy.Low, mayShowUserSettingsDialog: false }),
  );
});

test('getCoordinates rejects when the phone has no position', async () => {
  library.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));

  await expect(createLocationProvider().getCoordinates()).rejects.toThrow('unavailable');
});
