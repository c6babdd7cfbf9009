import type { FakeHandlers, FakeSession } from '../types';
import { createAuthHandlers } from './auth';
import { createBankHandlers } from './bank';
import { createExamsHandlers } from './exams';
import { createGradebookHandlers } from './gradebook';
import { createImportsHandlers } from './imports';
import { createInstituteHandlers } from './institute';
import { createLearnHandlers } from './learn';
import { createLessonsHandlers } from './lessons';
import { createMeetingHandlers } from './meeting';
import { createMonitorHandlers } from './monitor';
import { createPaperHandlers } from './paper';
import { createPlayerHandlers } from './player';
import { createResultsHandlers } from './results';

const HANDLER_FACTORIES: ((session: FakeSession) => FakeHandlers)[] = [
  createAuthHandlers,
  createBankHandlers,
  createExamsHandlers,
  createGradebookHandlers,
  createImportsHandlers,
  createInstituteHandlers,
  createLearnHandlers,
  createLessonsHandlers,
  createMeetingHandlers,
  createMonitorHandlers,
  createPaperHandlers,
  createPlayerHandlers,
  createResultsHandlers,
];

export function createHandlers(session: FakeSession): FakeHandlers {
  return Object.assign({}, ...HANDLER_FACTORIES.map((createAreaHandlers) => createAreaHandlers(session)));
}
