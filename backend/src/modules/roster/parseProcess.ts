import { serveFileTasks } from '../imports/files/fileTasks.js';
import { parseRoster } from './parseRoster.js';

serveFileTasks(parseRoster);
