import type { Route } from './http/route.js';
import { accountRoutes } from './modules/accounts/routes.js';
import { analysisRoutes } from './modules/analysis/routes.js';
import { attemptRoutes } from './modules/attempts/routes.js';
import { candidateExamRoutes } from './modules/candidateExams/routes.js';
import { contentRoutes } from './modules/content/routes.js';
import { examRoutes } from './modules/exams/routes.js';
import { gradebookRoutes } from './modules/gradebook/routes.js';
import { groupRoutes } from './modules/groups/routes.js';
import { healthRoutes } from './modules/health/routes.js';
import { importRoutes } from './modules/imports/routes.js';
import { instituteRoutes } from './modules/institutes/routes.js';
import { lessonRoutes } from './modules/lessons/routes.js';
import { meetingRoutes } from './modules/meetings/routes.js';
import { memberRoutes } from './modules/members/routes.js';
import { monitorRoutes } from './modules/monitor/routes.js';
import { paperRoutes } from './modules/papers/routes.js';
import { proctoringRoutes } from './modules/proctoring/routes.js';
import { questionRoutes } from './modules/questions/routes.js';
import { regradeRoutes } from './modules/regrades/routes.js';
import { resultRoutes } from './modules/results/routes.js';
import { rosterRoutes } from './modules/roster/routes.js';
import { sheetRoutes } from './modules/sheets/routes.js';
import { topicRoutes } from './modules/topics/routes.js';

// Express matches routes in order, so the attempt routes, which carry the exam-day load, come first.
export const allRoutes: Route[] = [
  ...attemptRoutes,
  ...resultRoutes,
  ...accountRoutes,
  ...analysisRoutes,
  ...candidateExamRoutes,
  ...contentRoutes,
  ...examRoutes,
  ...gradebookRoutes,
  ...groupRoutes,
  ...healthRoutes,
  ...importRoutes,
  ...instituteRoutes,
  ...lessonRoutes,
  ...meetingRoutes,
  ...memberRoutes,
  ...monitorRoutes,
  ...paperRoutes,
  ...proctoringRoutes,
  ...questionRoutes,
  ...regradeRoutes,
  ...rosterRoutes,
  ...sheetRoutes,
  ...topicRoutes,
];
