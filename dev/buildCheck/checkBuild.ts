import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { findBundleProblems, type Bundle } from './bundleRules';
import {
  findAndroidPermissionProblems,
  findIosPermissionProblems,
  type ManifestPermission,
} from './permissionRules';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const PLATFORMS = ['android', 'ios'] as const;

type Platform = (typeof PLATFORMS)[number];
type ExportMetadata = { fileMetadata: Record<Platform, { bundle: string }> };
type IntrospectedConfig = {
  _internal: {
    modResults: {
      ios: { infoPlist: Record<string, unknown> };
      android: { manifest: { manifest: { 'uses-permission': ManifestPermission[] } } };
    };
  };
};

function runExpo(args: string[]): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: ROOT_DIRECTORY,
    env: { EXPO_PUBLIC_API_URL: 'https://exams.example.org', ...process.env },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function readOutputJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function exportBundles(): Bundle[] {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // Without --source-maps, Hermes embeds the debug information in the bytecode, which a release build does not.
  runExpo(['export', ...platformOptions, '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);

  const { fileMetadata } = readOutputJson<ExportMetadata>('metadata.json');
  return PLATFORMS.map((platform) => {
    const bundlePath = fileMetadata[platform].bundle;
    const { sources } = readOutputJson<{ sources: string[] }>(`${bundlePath}.map`);
    return { platform, sources, bytecodeBytes: statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size };
  });
}

function readLibraryManifests(): string[] {
  return Object.keys(dependencies)
    .map((name) => path.join(ROOT_DIRECTORY, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

function findPermissionProblems(): string[] {
  const config: IntrospectedConfig = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']));
  const { android, ios } = config._internal.modResults;
  return [
    ...findAndroidPermissionProblems(android.manifest.manifest['uses-permission'], readLibraryManifests()),
    ...findIosPermissionProblems(ios.infoPlist),
  ];
}

function checkBuild(): void {
  console.log('Exporting the Android and iOS bundles…');
  const bundles = exportBundles();
  for (const { platform, bytecodeBytes } of bundles) {
    console.log(`${platform}: ${(bytecodeBytes / 1_000_000).toFixed(2)} MB of bytecode`);
  }

  const problems = [...bundles.flatMap(findBundleProblems), ...findPermissionProblems()];
  for (const problem of problems) console.error(problem);
  if (problems.length > 0) process.exitCode = 1;
  else console.log('The bundles and permissions are as expected.');
}

checkBuild();
