import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { ADMIN_ROLES, ALL_ROLES } from '../members/roles.js';
import {
  liveMeetingSchema,
  meetingInputSchema,
  meetingSchema,
  participantPageSchema,
  roomAccessSchema,
} from './schemas.js';
import { endMeeting, findLiveMeeting, joinMeeting, listParticipants, startMeeting } from './service.js';

export const meetingRoutes: Route[] = [
  defineRoute({
    operationId: 'startMeeting',
    method: 'post',
    path: '/meetings',
    summary: 'Start a meeting; 409 when one is already live',
    roles: ADMIN_ROLES,
    body: meetingInputSchema,
    response: meetingSchema,
    handle: (context, { body }) => startMeeting(context, body),
  }),
  defineRoute({
    operationId: 'getLiveMeeting',
    method: 'get',
    path: '/meetings/live',
    summary: "Get the institute's live meeting, or null",
    roles: ALL_ROLES,
    response: liveMeetingSchema,
    handle: async (context) => ({ meeting: await findLiveMeeting(context) }),
  }),
  defineRoute({
    operationId: 'joinMeeting',
    method: 'post',
    path: '/meetings/:id/join',
    summary: 'Join a live meeting and get its room name and token',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: roomAccessSchema,
    handle: (context, { params }) => joinMeeting(context, params.id),
  }),
  defineRoute({
    operationId: 'listMeetingParticipants',
    method: 'get',
    path: '/meetings/:id/participants',
    summary: 'List who has joined a live meeting, in order of arrival',
    roles: ALL_ROLES,
    params: idParamsSchema,
    query: pageQuerySchema,
    response: participantPageSchema,
    handle: (context, { params, query }) => listParticipants(context, params.id, query),
  }),
  defineRoute({
    operationId: 'endMeeting',
    method: 'post',
    path: '/meetings/:id/end',
    summary: 'End a meeting for everyone',
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    handle: (context, { params }) => endMeeting(context, params.id),
  }),
];
