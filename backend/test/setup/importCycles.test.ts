import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, it } from 'vitest';

const SOURCE_DIRECTORY = fileURLToPath(new URL('../../src', import.meta.url));
const RUNTIME_IMPORT_PATTERN = /^(?:import|export) (?!type )[^;]*? from '(\.[^']+)\.js';$/gm;

function listRuntimeImports(file: string): string[] {
  const source = readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8');
  return [...source.matchAll(RUNTIME_IMPORT_PATTERN)].map(([, specifier]) =>
    path.join(path.dirname(file), `${specifier}.ts`),
  );
}

function findImportCycles(files: string[]): string[][] {
  const visitedFiles = new Set<string>();

  function visitFile(file: string, importers: string[]): string[][] {
    if (importers.includes(file)) return [[...importers.slice(importers.indexOf(file)), file]];
    if (visitedFiles.has(file)) return [];
    visitedFiles.add(file);
    return listRuntimeImports(file).flatMap((imported) => visitFile(imported, [...importers, file]));
  }

  return files.flatMap((file) => visitFile(file, []));
}

it('has no runtime import cycle in src/', () => {
  const files = readdirSync(SOURCE_DIRECTORY, { recursive: true }).filter((file) => file.endsWith('.ts'));

  expect(findImportCycles(files)).toEqual([]);
});
