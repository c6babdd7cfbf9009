import { fileURLToPath } from 'node:url';
import { loadEnvironmentFile, parseConfig, type Config } from '../src/config.js';

const DEV_DEFAULTS = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/markwell_dev',
  PUBLIC_URL: 'http://localhost:4000',
  SMTP_URL: 'smtp://localhost:1025',
  MAIL_FROM: 'Markwell <markwell@example.org>',
  FILE_STORAGE_DIRECTORY: fileURLToPath(new URL('../storage', import.meta.url)),
  SIGNING_SECRET: 'development-only-signing-secret-0000',
  LOG_LEVEL: 'warn',
};

export function loadDevConfig(): Config {
  loadEnvironmentFile();
  return parseConfig({ ...DEV_DEFAULTS, ...process.env });
}
