import type { Request, Response } from 'express';
import type { z } from 'zod';
import type {
  AccountContext,
  FastPathContext,
  LongRunningContext,
  MemberContext,
  PublicContext,
} from '../context.js';
import { ApiError } from '../errors.js';
import type { Role } from '../modules/members/roles.js';
import { authenticateAccount, getTokenHash, runMemberTransaction } from './authentication.js';
import { processUpload, type UploadedFile, type UploadLimits } from './uploads.js';
import { parseInput } from './validation.js';

type Schema = z.ZodType | undefined;
type Fields = z.ZodType<unknown, Record<string, unknown>> | undefined;
type Parsed<S extends Schema> = S extends z.ZodType ? z.output<S> : undefined;
type Returned<S extends Schema> = S extends z.ZodType ? z.input<S> : void;
type ParsedRequest<Params extends Fields, Query extends Fields, Body extends Schema> = {
  params: Parsed<Params>;
  query: Parsed<Query>;
  body: Parsed<Body>;
};

type RouteDescription<
  Params extends Fields,
  Query extends Fields,
  Body extends Schema,
  Result extends Schema,
> = {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express syntax: `/exams/:id`. */
  path: string;
  summary: string;
  params?: Params;
  query?: Query;
  /** The JSON body, or the text fields of an upload. */
  body?: Body;
  /** Undeclared fields are stripped from the result. Without a schema the status is 204. */
  response?: Result;
  maxBodyBytes?: number;
};

type RouteDefinition<
  Params extends Fields,
  Query extends Fields,
  Body extends Schema,
  Result extends Schema,
  Context,
  ExtraInput = object,
> = RouteDescription<Params, Query, Body, Result> & {
  /** A thrown ApiError rolls the transaction back. A returned one is sent after the commit. */
  handle: (
    context: Context,
    input: ParsedRequest<Params, Query, Body> & ExtraInput,
  ) => Promise<Returned<Result> | ApiError>;
};

export type Route = RouteDescription<Fields, Fields, Schema, Schema> & {
  access: 'public' | 'account' | readonly Role[];
  upload?: UploadLimits;
  execute: (context: PublicContext, request: Request, response: Response) => Promise<unknown>;
};

function parsePart<S extends Schema>(schema: S | undefined, value: unknown): Parsed<S> {
  return (schema && parseInput(schema, value)) as Parsed<S>;
}

function parseRequest<Params extends Fields, Query extends Fields, Body extends Schema>(
  description: RouteDescription<Params, Query, Body, Schema>,
  request: Request,
): ParsedRequest<Params, Query, Body> {
  return {
    params: parsePart(description.params, request.params),
    query: parsePart(description.query, description.query && request.query),
    body: parsePart(description.body, request.body ?? {}),
  };
}

/** A route that needs no session. */
export function definePublicRoute<
  P extends Fields = undefined,
  Q extends Fields = undefined,
  B extends Schema = undefined,
  R extends Schema = undefined,
>(definition: RouteDefinition<P, Q, B, R, PublicContext>): Route {
  return {
    ...definition,
    access: 'public',
    execute: (context, request) => definition.handle(context, parseRequest(definition, request)),
  };
}

/** A route for any signed-in user, with or without a membership. */
export function defineAccountRoute<
  P extends Fields = undefined,
  Q extends Fields = undefined,
  B extends Schema = undefined,
  R extends Schema = undefined,
>(definition: RouteDefinition<P, Q, B, R, AccountContext>): Route {
  return {
    ...definition,
    access: 'account',
    execute: async (context, request) =>
      definition.handle(await authenticateAccount(context, request), parseRequest(definition, request)),
  };
}

/** A route for the given roles, whose handler runs in one transaction under row-level security. */
export function defineRoute<
  P extends Fields = undefined,
  Q extends Fields = undefined,
  B extends Schema = undefined,
  R extends Schema = undefined,
>(
  definition: RouteDefinition<P, Q, B, R, MemberContext> & {
    roles: readonly Role[];
    /** Answers the usual case without a transaction, and checks the session itself. Undefined runs `handle`. */
    tryFastPath?: (
      context: FastPathContext,
      input: ParsedRequest<P, Q, B>,
    ) => Promise<Returned<R> | undefined>;
  },
): Route {
  async function runFastPath(context: PublicContext, request: Request): Promise<Returned<R> | undefined> {
    try {
      return await definition.tryFastPath?.(
        { ...context, tokenHash: getTokenHash(request) },
        parseRequest(definition, request),
      );
    } catch (error) {
      // `handle` repeats the refusal, and only once it has authenticated the request.
      if (error instanceof ApiError) return undefined;
      throw error;
    }
  }

  return {
    ...definition,
    access: definition.roles,
    execute: async (context, request) =>
      (await runFastPath(context, request)) ??
      runMemberTransaction(context, request, definition.roles, (memberContext) =>
        definition.handle(memberContext, parseRequest(definition, request)),
      ),
  };
}

/** A route for the given roles that receives files or does slow work, and opens its own transactions. */
export function defineLongRunningRoute<
  P extends Fields = undefined,
  Q extends Fields = undefined,
  B extends Schema = undefined,
  R extends Schema = undefined,
>(
  definition: RouteDefinition<P, Q, B, R, LongRunningContext, { files: UploadedFile[] }> & {
    roles: readonly Role[];
    upload?: UploadLimits;
  },
): Route {
  return {
    ...definition,
    access: definition.roles,
    execute: async (context, request, response) => {
      const runTransaction: LongRunningContext['runTransaction'] = (work) =>
        runMemberTransaction(context, request, definition.roles, work);
      const actor = await runTransaction(async (memberContext) => memberContext.actor);
      const handleFiles = (files: UploadedFile[]): Promise<Returned<R> | ApiError> =>
        definition.handle(
          { ...context, actor, runTransaction },
          { ...parseRequest(definition, request), files },
        );

      return definition.upload
        ? processUpload(request, response, definition.upload, handleFiles)
        : handleFiles([]);
    },
  };
}
