/** docs/building-for-phones.md gives the reason for each permission. */
export const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

export const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** A `<uses-permission>` element of the app's manifest. */
export type ManifestPermission = { $: { 'android:name': string; 'tools:node'?: string } };

function comparePermissions(platform: string, requested: string[], expected: string[]): string[] {
  return [
    ...requested
      .filter((name) => !expected.includes(name))
      .map((name) => `${platform} requests unused ${name}`),
    ...expected.filter((name) => !requested.includes(name)).map((name) => `${platform} lacks ${name}`),
  ];
}

/** Gradle adds the permissions of each library's manifest, except those that the app's manifest removes. */
export function findAndroidPermissionProblems(
  appPermissions: ManifestPermission[],
  libraryManifests: string[],
): string[] {
  const names = new Set(libraryManifests.join('').match(/(?<=<uses-permission[^>]*android:name=")[^"]+/g));
  for (const { $: attributes } of appPermissions) {
    if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
    else names.add(attributes['android:name']);
  }
  return comparePermissions('android', [...names], EXPECTED_ANDROID_PERMISSIONS);
}

export function findIosPermissionProblems(infoPlist: Record<string, unknown>): string[] {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  // A library's default text, "Allow $(PRODUCT_NAME) to access…", names no purpose and fails App Review.
  const keysWithoutPurpose = usageKeys.filter((key) => !/Markwell( \S+){6}/.test(String(infoPlist[key])));
  return [
    ...comparePermissions('ios', usageKeys, EXPECTED_IOS_USAGE_KEYS),
    ...keysWithoutPurpose.map((key) => `ios text of ${key} must say what Markwell uses the access for`),
  ];
}
