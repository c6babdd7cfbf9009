import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { CANDIDATE_ROLES } from '../members/roles.js';
import { recordContact, saveChanges } from './changes.js';
import { revealLearnCard } from './learn.js';
import { toAttemptStatus } from './responses.js';
import { trySaveRoutinely } from './routineSave.js';
import {
  attemptSchema,
  attemptStatusSchema,
  changesRequestSchema,
  learnCardSchema,
  questionParamsSchema,
  revealRequestSchema,
  startRequestSchema,
  submitRequestSchema,
  timerRequestSchema,
} from './schemas.js';
import { getAttempt, pauseAttempt, resumeAttempt, submitAttempt } from './service.js';
import { startAttempt } from './start.js';

export const attemptRoutes: Route[] = [
  defineRoute({
    operationId: 'saveAttemptChanges',
    method: 'post',
    path: '/attempts/:id/changes',
    summary: 'Store answers and progress; a 200 means that every change is stored',
    roles: CANDIDATE_ROLES,
    params: idParamsSchema,
    body: changesRequestSchema,
    response: attemptStatusSchema,
    tryFastPath: (context, { params, body }) => trySaveRoutinely(context, params.id, body),
    handle: async (context, { params, body }) =>
      toAttemptStatus(await saveChanges(context, params.id, body), context.now),
  }),
  defineRoute({
    operationId: 'getAttemptStatus',
    method: 'get',
    path: '/attempts/:id/status',
    summary: 'Poll the timer and state of an attempt',
    roles: CANDIDATE_ROLES,
    params: idParamsSchema,
    response: attemptStatusSchema,
    tryFastPath: (context, { params }) => trySaveRoutinely(context, params.id, { answers: [] }),
    handle: async (context, { params }) =>
      toAttemptStatus(await recordContact(context, params.id), context.now),
  }),
  defineRoute({
    operationId: 'startAttempt',
    method: 'post',
    path: '/attempts',
    summary: 'Start an attempt, or take over the open one',
    roles: CANDIDATE_ROLES,
    body: startRequestSchema,
    response: attemptSchema,
    handle: (context, { body }) => startAttempt(context, body),
  }),
  defineRoute({
    operationId: 'getAttempt',
    method: 'get',
    path: '/attempts/:id',
    summary: 'Read an attempt with its questions and answers, without taking it over',
    roles: CANDIDATE_ROLES,
    params: idParamsSchema,
    response: attemptSchema,
    handle: (context, { params }) => getAttempt(context, params.id),
  }),
  defineRoute({
    operationId: 'pauseAttempt',
    method: 'post',
    path: '/attempts/:id/pause',
    summary: 'Pause the timer until the exam closes at the latest',
    roles: CANDIDATE_ROLES,
    params: idParamsSchema,
    body: timerRequestSchema,
    response: attemptStatusSchema,
    handle: async (context, { params, body }) =>
      toAttemptStatus(await pauseAttempt(context, params.id, body), context.now),
  }),
  defineRoute({
    operationId: 'resumeAttempt',
    method: 'post',
    path: '/attempts/:id/resume',
    summary: 'Resume a paused timer',
    roles: CANDIDATE_ROLES,
    params: idParamsSchema,
    body: timerRequestSchema,
    response: attemptStatusSchema,
    handle: async (context, { params, body }) =>
      toAttemptStatus(await resumeAttempt(context, params.id, body), context.now),
  }),
  defineRoute({
    operationId: 'submitAttempt',
    method: 'post',
    path: '/attempts/:id/submit',
    summary: 'Store the remaining changes, then finalize and score the attempt',
    roles: CANDIDATE_ROLES,
    params: idParamsSchema,
    body: submitRequestSchema,
    response: attemptStatusSchema,
    handle: (context, { params, body }) => submitAttempt(context, params.id, body),
  }),
  defineRoute({
    operationId: 'revealLearnCard',
    method: 'post',
    path: '/attempts/:id/questions/:questionId/reveal',
    summary: 'Show the flash card and key of a learn-mode question, and check an answer if one is given',
    roles: CANDIDATE_ROLES,
    params: questionParamsSchema,
    body: revealRequestSchema,
    response: learnCardSchema,
    handle: (context, { params, body }) =>
      revealLearnCard(context, {
        attemptId: params.id,
        questionId: params.questionId,
        answer: body.answer ?? null,
      }),
  }),
];
