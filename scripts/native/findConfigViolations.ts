import { isDeepStrictEqual } from 'node:util';
import type { AndroidManifest } from 'expo/config-plugins';
import {
  ALLOWED_ANDROID_PERMISSIONS,
  ALLOWED_INFO_PLIST_KEYS,
  EXPECTED_ANDROID_VALUES,
  EXPECTED_INFO_PLIST_VALUES,
  KNOWN_MAVEN_PERMISSIONS,
} from './allowList';

type Values = Record<string, unknown>;

export type NativeConfig = {
  appManifest: AndroidManifest;
  libraryManifests: AndroidManifest[];
  infoPlist: Values;
  entitlements: Values;
};

function getPermissionAttributes({ manifest }: AndroidManifest) {
  return [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])].map(({ $ }) => $);
}

/** Applies the manifest merger's rule: the union of all manifests, less what the app's manifest removes. */
function mergePermissions({ appManifest, libraryManifests }: NativeConfig): string[] {
  const removedNames = getPermissionAttributes(appManifest)
    .filter((attributes) => attributes['tools:node'] === 'remove')
    .map((attributes) => attributes['android:name']);
  const declaredNames = [appManifest, ...libraryManifests]
    .flatMap(getPermissionAttributes)
    .map((attributes) => attributes['android:name']);
  return [...new Set([...declaredNames, ...KNOWN_MAVEN_PERMISSIONS])].filter((name) => !removedNames.includes(name));
}

function getApplicationValues({ manifest }: AndroidManifest): Values {
  const application = manifest.application?.[0];
  const metaDataEntries = application?.['meta-data']?.map(({ $ }) => [$['android:name'], $['android:value']]) ?? [];
  return { ...application?.$, ...Object.fromEntries(metaDataEntries) };
}

function compareNames(label: string, actualNames: string[], expectedNames: string[]): string[] {
  return [
    ...actualNames.filter((name) => !expectedNames.includes(name)).map((name) => `${label} ${name} is not allowed`),
    ...expectedNames.filter((name) => !actualNames.includes(name)).map((name) => `${label} ${name} is missing`),
  ];
}

function compareValues(label: string, actual: Values, expected: Values): string[] {
  return Object.entries(expected)
    .filter(([key, value]) => !isDeepStrictEqual(actual[key], value))
    .map(([key, value]) => `${label} ${key} is ${JSON.stringify(actual[key])}: expected ${JSON.stringify(value)}`);
}

/** Returns one message for each difference from the allow-list. */
export function findConfigViolations(config: NativeConfig): string[] {
  const infoPlistKeys = [...ALLOWED_INFO_PLIST_KEYS, ...Object.keys(EXPECTED_INFO_PLIST_VALUES)];
  return [
    ...compareNames('Android permission', mergePermissions(config), ALLOWED_ANDROID_PERMISSIONS),
    ...compareValues('Android application', getApplicationValues(config.appManifest), EXPECTED_ANDROID_VALUES),
    ...compareNames('Info.plist key', Object.keys(config.infoPlist), infoPlistKeys),
    ...compareValues('Info.plist', config.infoPlist, EXPECTED_INFO_PLIST_VALUES),
    ...compareNames('iOS entitlement', Object.keys(config.entitlements), []),
  ];
}
