import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { runCommand } from '@/scripts/release/run-command';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;
type PermissionAttributes = AndroidConfig.Manifest.ManifestUsesPermission['$'];

type NativeConfig = {
  android: { manifest: AndroidManifest };
  ios: { infoPlist: object; entitlements: object };
};
type ExpoModules = { modules: { projects: { sourceDir: string }[] }[] };
type ReactNativeModules = {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
};

const IOS_PERMISSION_KEY = /UsageDescription$|^UIBackgroundModes$/;

function listLibraryManifestPaths(): string[] {
  const { modules }: ExpoModules = JSON.parse(
    runCommand('expo-modules-autolinking resolve --platform android --json'),
  );
  const { dependencies }: ReactNativeModules = JSON.parse(
    runCommand('expo-modules-autolinking react-native-config --platform android --json'),
  );
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
}

function listPermissionAttributes({ manifest }: AndroidManifest): PermissionAttributes[] {
  const elements = [manifest['uses-permission'], manifest['uses-permission-sdk-23']].flat();
  return elements.flatMap((element) => element?.$ ?? []);
}

/** Merges as Gradle does. The manifests of Maven dependencies exist only during a native build. */
async function listAndroidPermissions(appManifest: AndroidManifest): Promise<string[]> {
  const libraryManifests = await Promise.all(
    listLibraryManifestPaths().map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const names = new Set<string>();
  for (const attributes of [...libraryManifests, appManifest].flatMap(listPermissionAttributes)) {
    const name = attributes['android:name'].replace('android.permission.', '');
    if (attributes['tools:node'] === 'remove') names.delete(name);
    else names.add(name);
  }
  return [...names];
}

/** The manifest and property lists that the config plugins produce. */
export function readNativeConfig(): NativeConfig {
  return JSON.parse(runCommand('expo config --type introspect --json'))._internal.modResults;
}

/** Returns Android's permissions, and iOS's usage description keys and entitlements. */
export async function listDeclaredPermissions({ android, ios }: NativeConfig): Promise<string[]> {
  return [
    ...(await listAndroidPermissions(android.manifest)),
    ...Object.keys(ios.infoPlist).filter((key) => IOS_PERMISSION_KEY.test(key)),
    ...Object.keys(ios.entitlements),
  ];
}
