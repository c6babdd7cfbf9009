import { loadEnvironmentFile } from './config.js';
import { applyMigrations } from './db/migrations.js';

loadEnvironmentFile();
const { DATABASE_URL } = process.env;
if (!DATABASE_URL) throw new Error('DATABASE_URL is not set (see .env.example)');

await applyMigrations(DATABASE_URL);
console.log('Migrations applied.');
