import type { AreaScreens } from '../screenDefinitions';
import { authArea } from './auth';
import { bankArea } from './bank';
import { examsArea } from './exams';
import { gradebookArea } from './gradebook';
import { importsArea } from './imports';
import { instituteArea } from './institute';
import { learnArea } from './learn';
import { lessonsArea } from './lessons';
import { meetingArea } from './meeting';
import { monitorArea } from './monitor';
import { paperArea } from './paper';
import { playerArea } from './player';
import { resultsArea } from './results';

export const AREAS: AreaScreens[] = [
  authArea,
  bankArea,
  examsArea,
  gradebookArea,
  importsArea,
  instituteArea,
  learnArea,
  lessonsArea,
  meetingArea,
  monitorArea,
  paperArea,
  playerArea,
  resultsArea,
];
