import { findBundleProblems, MAX_BYTECODE_BYTES } from './bundleRules';
import {
  EXPECTED_ANDROID_PERMISSIONS,
  EXPECTED_IOS_USAGE_KEYS,
  findAndroidPermissionProblems,
  findIosPermissionProblems,
} from './permissionRules';

describe('a bundle', () => {
  const bundle = { platform: 'ios', bytecodeBytes: 1000, sources: ['/App.tsx', '/node_modules/a/dev/b.js'] };

  it("may contain a library's dev directory", () => {
    expect(findBundleProblems(bundle)).toEqual([]);
  });

  it('must not contain a source from dev/', () => {
    const sources = [...bundle.sources, '/dev/fakeApi/index.ts'];

    expect(findBundleProblems({ ...bundle, sources })).toEqual(['ios bundle contains /dev/fakeApi/index.ts']);
  });

  it('must be under the size limit', () => {
    expect(findBundleProblems({ ...bundle, bytecodeBytes: MAX_BYTECODE_BYTES })).toHaveLength(1);
  });
});

describe('Android permissions', () => {
  const appPermissions = EXPECTED_ANDROID_PERMISSIONS.map((name) => ({ $: { 'android:name': name } }));
  const libraryManifest = '<uses-permission\n android:name="RECORD_AUDIO" />';

  it('include those that a library adds', () => {
    expect(findAndroidPermissionProblems(appPermissions, [libraryManifest])).toEqual([
      'android requests unused RECORD_AUDIO',
    ]);
  });

  it('exclude those that the app blocks', () => {
    const removal = { $: { 'android:name': 'RECORD_AUDIO', 'tools:node': 'remove' } };

    expect(findAndroidPermissionProblems([...appPermissions, removal], [libraryManifest])).toEqual([]);
  });
});

describe('iOS usage descriptions', () => {
  const text = 'Markwell uses this access to proctor your exam.';
  const infoPlist = Object.fromEntries(EXPECTED_IOS_USAGE_KEYS.map((key) => [key, text]));

  it('must cover each permission in use', () => {
    expect(findIosPermissionProblems({})).toContain('ios lacks NSCameraUsageDescription');
  });

  it("must not be a library's default text", () => {
    const NSCameraUsageDescription = 'Allow $(PRODUCT_NAME) to access your camera';

    expect(findIosPermissionProblems({ ...infoPlist, NSCameraUsageDescription })).toEqual([
      expect.stringContaining('NSCameraUsageDescription'),
    ]);
  });
});
