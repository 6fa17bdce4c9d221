// Checks a production configuration's Android manifest, Info.plist and entitlements against native/allowList.ts.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';
import { findConfigViolations, type NativeConfig } from './native/findConfigViolations';
import { runExpoCli } from './native/runExpoCli';

type IntrospectedConfig = {
  _internal: {
    modResults: { android: { manifest: AndroidManifest }; ios: Pick<NativeConfig, 'infoPlist' | 'entitlements'> };
  };
};
type ExpoModules = { modules: { projects: { sourceDir: string }[] }[] };
type ReactNativeModules = { dependencies: Record<string, { platforms: { android?: { sourceDir: string } | null } }> };

function runAutolinking<Result>(command: string): Result {
  return JSON.parse(runExpoCli('expo-modules-autolinking', [command, '--platform', 'android', '--json']));
}

/** Introspection shows only the app's own manifest. Gradle merges these into a release build as well. */
function findLibraryManifestPaths(): string[] {
  const { modules } = runAutolinking<ExpoModules>('resolve');
  const { dependencies } = runAutolinking<ReactNativeModules>('react-native-config');
  const sourceDirectories = new Set([
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
  ]);
  return [...sourceDirectories]
    .flatMap((directory) =>
      ['main', 'release'].map((sourceSet) => path.join(directory, 'src', sourceSet, 'AndroidManifest.xml')),
    )
    .filter((manifestPath) => existsSync(manifestPath));
}

async function checkNativeConfig(): Promise<void> {
  const config: IntrospectedConfig = JSON.parse(runExpoCli('expo', ['config', '--type', 'introspect', '--json']));
  const { android, ios } = config._internal.modResults;
  const libraryManifests = await Promise.all(
    findLibraryManifestPaths().map((manifestPath) => AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)),
  );

  const violations = findConfigViolations({ appManifest: android.manifest, libraryManifests, ...ios });
  if (violations.length > 0) {
    console.error(violations.join('\n'));
    process.exitCode = 1;
    return;
  }
  console.log(`The native configuration matches the allow-list (${libraryManifests.length} library manifests merged).`);
}

void checkNativeConfig();
