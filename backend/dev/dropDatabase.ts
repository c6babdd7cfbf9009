import { dropDatabase } from './databases.js';
import { loadDevConfig } from './devConfig.js';

await dropDatabase(loadDevConfig().DATABASE_URL);
