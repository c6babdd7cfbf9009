import cors from 'cors';
import type { RequestHandler } from 'express';
import { connectDatabase } from '../src/db/database.js';
import { applyMigrations } from '../src/db/migrations.js';
import { systemClock } from '../src/dependencies.js';
import { createLogger } from '../src/logger.js';
import { startServer } from '../src/startServer.js';
import { createDiskFileStorage } from '../src/storage/fileStorage.js';
import { consoleMailer } from './consoleMailer.js';
import { createDatabaseIfMissing, describeSetupFailure } from './databases.js';
import { loadDevConfig } from './devConfig.js';
import { seedDemoInstitute } from './seed/demoInstitute.js';
import { describeTestLogins } from './seed/people.js';

const config = loadDevConfig();

try {
  await createDatabaseIfMissing(config.DATABASE_URL);
} catch (error) {
  const advice = describeSetupFailure(error, config.DATABASE_URL);
  if (!advice) throw error;
  console.error(advice);
  process.exit(1);
}
await applyMigrations(config.DATABASE_URL);

const logger = createLogger(config.LOG_LEVEL);
const dependencies = {
  config,
  logger,
  clock: systemClock,
  database: connectDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger),
  mailer: consoleMailer,
  fileStorage: createDiskFileStorage(config.FILE_STORAGE_DIRECTORY),
};

if (!process.argv.includes('--no-seed')) {
  await seedDemoInstitute(dependencies);
  console.log(describeTestLogins());
}

// The browser preview runs on another origin than the API.
const allowCrossOriginImages: RequestHandler = (_request, response, next) => {
  response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin');
  next();
};
const port = await startServer(dependencies, [
  cors({ exposedHeaders: 'Content-Disposition', maxAge: 600 }),
  allowCrossOriginImages,
]);
console.log(`API listening on http://localhost:${port}`);
