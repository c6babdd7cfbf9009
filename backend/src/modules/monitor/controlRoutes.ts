import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { addAttemptTime, endAttempt, grantExtraAttempt } from '../attempts/controls.js';
import { acceptLateChanges, listLateChanges } from '../attempts/lateChanges.js';
import { ADMIN_ROLES, CANDIDATE_ROLES } from '../members/roles.js';
import { saveAccommodation } from './accommodations.js';
import { createAnnouncement, listAttemptAnnouncements, listExamAnnouncements } from './announcements.js';
import {
  accommodationSchema,
  announcementInputSchema,
  announcementListSchema,
  attemptCountSchema,
  attemptGrantSchema,
  lateChangeAcceptanceSchema,
  lateChangeListSchema,
  timeGrantSchema,
} from './controlSchemas.js';
import { requireMonitoredExam } from './monitoredExams.js';
import { candidateParamsSchema } from './schemas.js';

export const controlRoutes: Route[] = [
  defineRoute({
    operationId: 'saveAccommodation',
    method: 'put',
    path: '/exams/:id/accommodations/:memberId',
    summary: "Set a candidate's extra time and proctoring waiver, for attempts that start later",
    roles: ADMIN_ROLES,
    params: candidateParamsSchema,
    body: accommodationSchema,
    handle: (context, { params, body }) =>
      saveAccommodation(context, { examId: params.id, memberId: params.memberId }, body),
  }),
  defineRoute({
    operationId: 'addExamTime',
    method: 'post',
    path: '/exams/:id/time-grants',
    summary: "Add time to one candidate's open attempt, or to all open attempts",
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    body: timeGrantSchema,
    response: attemptCountSchema,
    handle: async (context, { params, body }) => {
      await requireMonitoredExam(context, params.id);
      return addAttemptTime(context, {
        grantId: body.id,
        examId: params.id,
        memberId: body.memberId,
        addedSec: body.addedMin * 60,
      });
    },
  }),
  defineRoute({
    operationId: 'grantAttempt',
    method: 'post',
    path: '/exams/:id/attempt-grants',
    summary: 'Allow a candidate one more attempt',
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    body: attemptGrantSchema,
    response: z.object({ wasKeyReleased: z.boolean() }),
    handle: (context, { params, body }) =>
      grantExtraAttempt(context, { grantId: body.id, examId: params.id, memberId: body.memberId }),
  }),
  defineRoute({
    operationId: 'endAttempt',
    method: 'post',
    path: '/attempts/:id/end',
    summary: "Move an attempt's deadline to now; the grace period applies",
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    handle: (context, { params }) => endAttempt(context, params.id),
  }),
  defineRoute({
    operationId: 'listLateChanges',
    method: 'get',
    path: '/attempts/:id/late-changes',
    summary: 'List the answers that arrived after an attempt was finalized, at most one per question',
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    response: lateChangeListSchema,
    handle: async (context, { params }) => ({ items: await listLateChanges(context, params.id) }),
  }),
  defineRoute({
    operationId: 'acceptLateChanges',
    method: 'post',
    path: '/exams/:id/late-changes/accept',
    summary: 'Accept and score the late changes of one attempt, or of all attempts',
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    body: lateChangeAcceptanceSchema,
    response: attemptCountSchema,
    handle: async (context, { params, body }) => {
      await requireMonitoredExam(context, params.id);
      return acceptLateChanges(context, { examId: params.id, attemptId: body.attemptId });
    },
  }),
  defineRoute({
    operationId: 'createAnnouncement',
    method: 'post',
    path: '/exams/:id/announcements',
    summary: "Show a message in every candidate's player",
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    body: announcementInputSchema,
    handle: (context, { params, body }) => createAnnouncement(context, params.id, body),
  }),
  defineRoute({
    operationId: 'listExamAnnouncements',
    method: 'get',
    path: '/exams/:id/announcements',
    summary: "List an exam's latest 50 announcements, newest first",
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    response: announcementListSchema,
    handle: async (context, { params }) => ({ items: await listExamAnnouncements(context, params.id) }),
  }),
  defineRoute({
    operationId: 'listAttemptAnnouncements',
    method: 'get',
    path: '/attempts/:id/announcements',
    summary: "List the latest 50 announcements of an own attempt's exam, newest first",
    roles: CANDIDATE_ROLES,
    params: idParamsSchema,
    response: announcementListSchema,
    handle: async (context, { params }) => ({ items: await listAttemptAnnouncements(context, params.id) }),
  }),
];
