import type { AndroidManifest } from 'expo/config-plugins';
import { BLOCKED_ANDROID_PERMISSIONS } from '../../config/androidPermissions';
import {
  ALLOWED_ANDROID_PERMISSIONS,
  ALLOWED_INFO_PLIST_KEYS,
  EXPECTED_ANDROID_VALUES,
  EXPECTED_INFO_PLIST_VALUES,
} from '../../scripts/native/allowList';
import { findConfigViolations, type NativeConfig } from '../../scripts/native/findConfigViolations';

const INFO_PLIST = {
  ...Object.fromEntries(ALLOWED_INFO_PLIST_KEYS.map((key) => [key, ''])),
  ...EXPECTED_INFO_PLIST_VALUES,
};

function buildManifest(declaredNames: string[], removedNames: string[] = [], attributes = {}) {
  const permissions = [
    ...declaredNames.map((name) => ({ $: { 'android:name': name } })),
    ...removedNames.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
  ];
  const application = [{ $: { ...EXPECTED_ANDROID_VALUES, ...attributes } }];
  return { manifest: { 'uses-permission': permissions, application } } as unknown as AndroidManifest;
}

function findViolations(overrides: Partial<NativeConfig>) {
  const appManifest = buildManifest(ALLOWED_ANDROID_PERMISSIONS, BLOCKED_ANDROID_PERMISSIONS);
  return findConfigViolations({
    appManifest,
    libraryManifests: [],
    infoPlist: INFO_PLIST,
    entitlements: {},
    ...overrides,
  });
}

test("a library's permission is reported", () => {
  const libraryManifests = [buildManifest(['android.permission.CAMERA'])];

  expect(findViolations({ libraryManifests })).toEqual(['Android permission android.permission.CAMERA is not allowed']);
});

test("a library's permission that the app removes is accepted", () => {
  const libraryManifests = [buildManifest(['android.permission.ACCESS_FINE_LOCATION'])];

  expect(findViolations({ libraryManifests })).toEqual([]);
});

test('the advertising ID permission is reported unless the app removes it', () => {
  expect(findViolations({ appManifest: buildManifest(ALLOWED_ANDROID_PERMISSIONS) })).toContain(
    'Android permission com.google.android.gms.permission.AD_ID is not allowed',
  );
});

test('a required permission that is absent is reported', () => {
  expect(findViolations({ appManifest: buildManifest([]) })).toContain(
    'Android permission android.permission.ACCESS_COARSE_LOCATION is missing',
  );
});

test('enabled Android backup is reported', () => {
  const appManifest = buildManifest([], [], { 'android:allowBackup': 'true' });

  expect(findViolations({ appManifest })).toContain(
    'Android application android:allowBackup is "true": expected "false"',
  );
});

test('a tracking prompt is reported', () => {
  const infoPlist = { ...INFO_PLIST, NSUserTrackingUsageDescription: '' };

  expect(findViolations({ infoPlist })).toEqual(['Info.plist key NSUserTrackingUsageDescription is not allowed']);
});

test('a background location mode is reported', () => {
  const infoPlist = { ...INFO_PLIST, UIBackgroundModes: ['fetch', 'processing', 'location'] };

  expect(findViolations({ infoPlist })).toEqual([expect.stringContaining('UIBackgroundModes')]);
});

test('the push entitlement is reported', () => {
  const entitlements = { 'aps-environment': 'production' };

  expect(findViolations({ entitlements })).toEqual(['iOS entitlement aps-environment is not allowed']);
});
