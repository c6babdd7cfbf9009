import type { Logger } from 'pino';
import type { Config } from './config.js';
import type { Database } from './db/database.js';
import type { Mailer } from './mail/mailer.js';
import type { FileStorage } from './storage/fileStorage.js';

export type Clock = { getTime: () => Date };

export const systemClock: Clock = { getTime: () => new Date() };

/** Everything that an entry point hands to the HTTP application and the background jobs. */
export type Dependencies = {
  config: Config;
  database: Database;
  clock: Clock;
  mailer: Mailer;
  fileStorage: FileStorage;
  logger: Logger;
};
