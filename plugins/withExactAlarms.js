const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSIONS = [
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
];

/**
 * Without these permissions, Android 12 and later deliver a timer's notification up to an hour
 * late. `android.permissions` in app.json cannot express maxSdkVersion.
 */
module.exports = function withExactAlarms(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const names = PERMISSIONS.map((permission) => permission['android:name']);
    const otherEntries = (manifest['uses-permission'] ?? []).filter(
      (entry) => !names.includes(entry.$['android:name']),
    );
    manifest['uses-permission'] = [
      ...otherEntries,
      ...PERMISSIONS.map((permission) => ({ $: permission })),
    ];
    return manifestConfig;
  });
};
