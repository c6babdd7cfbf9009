import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');
const HASH_FILE = path.join(OUTPUT_DIRECTORY, 'source-hash');
const SOURCE_PATHS = ['App.tsx', 'app.json', 'package-lock.json', 'assets', 'src', 'dev'];
const UNBUNDLED_PATH = /^dev.(dist|fakeApi|\.expo|node_modules)|\.test\.tsx?$|schema\.ts$/;

function listFiles(relativePath: string): string[] {
  if (UNBUNDLED_PATH.test(relativePath)) return [];
  const absolutePath = path.join(ROOT_DIRECTORY, relativePath);
  if (!statSync(absolutePath).isDirectory()) return [absolutePath];
  return readdirSync(absolutePath).flatMap((name) => listFiles(path.join(relativePath, name)));
}

function hashSources(): string {
  const hash = createHash('sha256');
  for (const file of SOURCE_PATHS.flatMap(listFiles)) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Exports the dev entry point for the web, unless the last export has the same sources. Returns its directory. */
export function exportPreview(): string {
  const sourceHash = hashSources();
  if (existsSync(HASH_FILE) && readFileSync(HASH_FILE, 'utf8') === sourceHash) return OUTPUT_DIRECTORY;

  const exportArguments = ['export', '--platform', 'web', '--no-minify', '--output-dir', 'dist', 'dev'];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  writeFileSync(HASH_FILE, sourceHash);
  return OUTPUT_DIRECTORY;
}
