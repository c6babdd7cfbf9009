import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const NAVIGATION_DIRECTORY = path.join(__dirname, '../src/navigation');
const ROUTE_DECLARATION = /\b([A-Z]\w+): (?:undefined|\{|NavigatorScreenParams)/g;

/** Reads the route names from the param lists. Importing the navigators would load every screen in each test. */
export function readRouteNames(): string[] {
  const paramFiles = readdirSync(path.join(NAVIGATION_DIRECTORY, 'params')).map((name) => `params/${name}`);
  const source = ['types.ts', ...paramFiles]
    .map((file) => readFileSync(path.join(NAVIGATION_DIRECTORY, file), 'utf8'))
    .join('\n');
  return [...new Set(Array.from(source.matchAll(ROUTE_DECLARATION), (match) => String(match[1])))];
}
