import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.join(__dirname, '..');

const { ios, android } = introspectConfig();
const { manifest } = android.manifest;

function introspectConfig() {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1' },
    encoding: 'utf8',
  });
  return JSON.parse(output)._internal.modResults;
}

/** Returns sorted entries such as "android.permission.CAMERA", with any maximum API level. */
function listAndroidPermissions({ isBlocked }: { isBlocked: boolean }): string[] {
  return manifest['uses-permission']
    .map((entry) => entry.$)
    .filter((attributes) => (attributes['tools:node'] === 'remove') === isBlocked)
    .map(({ 'android:name': name, 'android:maxSdkVersion': maxSdkVersion }) =>
      maxSdkVersion ? `${name} up to API ${maxSdkVersion}` : name,
    )
    .sort();
}

/** Gradle merges these into the app's manifest, after the step that introspection shows. */
function listLibraryPermissions(): string[] {
  const { dependencies } = JSON.parse(readFileSync(`${PROJECT_ROOT}/package.json`, 'utf8'));
  const manifests = Object.keys(dependencies)
    .map((name) => `${PROJECT_ROOT}/node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
  const matches = manifests.join('').matchAll(/<uses-permission\s+android:name="([^"]+)"/g);
  return [...new Set([...matches].map((match) => match[1]))].sort();
}

/** Returns the paths that the `section` element includes in the file that `attribute` names. */
function listBackupPaths(attribute: string, section: string): string[] {
  const fileName = manifest.application[0].$[attribute].replace('@xml/', '');
  const rules = readFileSync(`${PROJECT_ROOT}/plugins/backup-rules/${fileName}.xml`, 'utf8');
  const [, sectionRules] = rules.split(new RegExp(`</?${section}>`));
  return [...sectionRules.matchAll(/<include domain="file" path="([^"]+)" \/>/g)].map(
    (match) => match[1],
  );
}

describe('Android', () => {
  test('declares exactly the permissions that the app needs', () => {
    expect(listAndroidPermissions({ isBlocked: false })).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE up to API 32',
      'android.permission.SCHEDULE_EXACT_ALARM up to API 32',
      'android.permission.USE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE up to API 32',
    ]);
  });

  test('blocks the permissions that libraries add for unused features', () => {
    expect(listAndroidPermissions({ isBlocked: true })).toEqual([
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
    ]);
  });

  test('takes only the expected permissions from the manifests of its dependencies', () => {
    const blockedPermissions = listAndroidPermissions({ isBlocked: true });

    expect(listLibraryPermissions().filter((name) => !blockedPermissions.includes(name))).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test.each([
    ['android:fullBackupContent', 'full-backup-content'],
    ['android:dataExtractionRules', 'cloud-backup'],
  ])('%s puts only the database in the cloud backup', (attribute, section) => {
    expect(listBackupPaths(attribute, section)).toEqual(['SQLite/']);
  });

  test('a device transfer takes the database and the photos', () => {
    expect(listBackupPaths('android:dataExtractionRules', 'device-transfer')).toEqual([
      'SQLite/',
      'photos/',
    ]);
  });
});

describe('iOS', () => {
  test('asks only for the camera and the photo library', () => {
    const usageEntries = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSCameraUsageDescription: 'Crumbnote uses the camera to photograph your bakes.',
      NSPhotoLibraryUsageDescription: 'Crumbnote adds the photos you choose to your bakes.',
    });
  });

  test('has the time-sensitive entitlement and no push entitlement', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('has no background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('requires HTTPS outside the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});
