import { z } from 'zod';
import { defineAccountRoute, definePublicRoute, type Route } from '../../http/route.js';
import { idParamsSchema, nameSchema } from '../../http/schemas.js';
import { deleteAccount } from './accountDeletion.js';
import { declineInvite, selectMembership } from './memberships.js';
import { changePassword } from './passwordChange.js';
import { getProfile, renameOwnMember } from './profile.js';
import {
  codeRequestSchema,
  codeSignInSchema,
  passwordChangeSchema,
  passwordSignInSchema,
  profileSchema,
  tokenSchema,
} from './schemas.js';
import { revokeSession } from './sessions.js';
import { requestSignInCode, signInWithCode, signInWithPassword } from './signIn.js';

export const accountRoutes: Route[] = [
  definePublicRoute({
    operationId: 'signInWithPassword',
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in with email and password',
    body: passwordSignInSchema,
    response: tokenSchema,
    handle: async (context, { body }) => ({
      token: await signInWithPassword(context, body.email, body.password),
    }),
  }),
  definePublicRoute({
    operationId: 'requestSignInCode',
    method: 'post',
    path: '/auth/code/request',
    summary: 'Email a one-time code',
    body: codeRequestSchema,
    handle: (context, { body }) => requestSignInCode(context, body.email),
  }),
  definePublicRoute({
    operationId: 'signInWithCode',
    method: 'post',
    path: '/auth/code/verify',
    summary: 'Sign in with a one-time code; creates the account when the email is new',
    body: codeSignInSchema,
    response: tokenSchema,
    handle: async (context, { body }) => ({ token: await signInWithCode(context, body.email, body.code) }),
  }),
  defineAccountRoute({
    operationId: 'signOut',
    method: 'post',
    path: '/auth/logout',
    summary: 'Revoke the session',
    handle: ({ dependencies, session }) => revokeSession(dependencies.database.owner, session.id),
  }),
  defineAccountRoute({
    operationId: 'getProfile',
    method: 'get',
    path: '/me',
    summary: "Get the session's user, member and institute",
    response: profileSchema,
    handle: (context) => getProfile(context),
  }),
  defineAccountRoute({
    operationId: 'updateProfile',
    method: 'patch',
    path: '/me',
    summary: 'Change the own name in the current institute',
    body: z.object({ displayName: nameSchema }),
    response: profileSchema,
    handle: (context, { body }) => renameOwnMember(context, body.displayName),
  }),
  defineAccountRoute({
    operationId: 'deleteAccount',
    method: 'delete',
    path: '/me',
    summary: 'Delete the login, sessions, snapshots and locations',
    handle: (context) => deleteAccount(context),
  }),
  defineAccountRoute({
    operationId: 'changePassword',
    method: 'put',
    path: '/me/password',
    summary: 'Set or change the password',
    body: passwordChangeSchema,
    handle: (context, { body }) => changePassword(context, body),
  }),
  defineAccountRoute({
    operationId: 'selectMembership',
    method: 'post',
    path: '/me/memberships/:id/select',
    summary: 'Accept an invite or switch institute; returns a new token that acts as that member',
    params: idParamsSchema,
    response: tokenSchema,
    handle: async (context, { params }) => ({ token: await selectMembership(context, params.id) }),
  }),
  defineAccountRoute({
    operationId: 'declineInvite',
    method: 'post',
    path: '/me/memberships/:id/decline',
    summary: 'Decline an invite',
    params: idParamsSchema,
    handle: (context, { params }) => declineInvite(context, params.id),
  }),
];
