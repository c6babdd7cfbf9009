import { loadEnvironmentFile, parseConfig } from './config.js';
import { connectDatabase } from './db/database.js';
import { systemClock } from './dependencies.js';
import { createBufferedDestination, createLogger } from './logger.js';
import { createSmtpMailer } from './mail/mailer.js';
import { startServer } from './startServer.js';
import { createDiskFileStorage } from './storage/fileStorage.js';

loadEnvironmentFile();
const config = parseConfig(process.env);
const logger = createLogger(config.LOG_LEVEL, createBufferedDestination());

const port = await startServer({
  config,
  logger,
  clock: systemClock,
  database: connectDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger),
  mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
  fileStorage: createDiskFileStorage(config.FILE_STORAGE_DIRECTORY),
});
logger.info({ port }, 'server listening');
