export const MAX_BYTECODE_BYTES = 6_000_000;

const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|backend)\//;

/** `sources` are the source map's paths, relative to the repository root. */
export type Bundle = { platform: string; bytecodeBytes: number; sources: string[] };

export function findBundleProblems({ platform, bytecodeBytes, sources }: Bundle): string[] {
  const problems = sources
    .filter((source) => DEVELOPMENT_SOURCE.test(source))
    .map((source) => `${platform} bundle contains ${source}`);
  // Guards the rule above against a change in the format of the paths.
  if (!sources.some((source) => /^\/?App\.tsx$/.test(source))) {
    problems.push(`${platform} source map does not list App.tsx at the repository root`);
  }
  if (bytecodeBytes >= MAX_BYTECODE_BYTES) {
    problems.push(`${platform} bundle has ${bytecodeBytes} bytes, the limit is ${MAX_BYTECODE_BYTES}`);
  }
  return problems;
}
