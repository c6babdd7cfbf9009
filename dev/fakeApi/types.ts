import type {
  BodyOf,
  Me,
  OperationId,
  PathParameters,
  QueryParameters,
  ResponseBody,
} from '../../src/lib/apiTypes';
import type { operations } from '../../src/lib/schema';

export type FakeRequest<Id extends OperationId> = {
  path: PathParameters<Id>;
  query: QueryParameters<Id>;
  /** The JSON body, or `{ fields, files }` for an upload. */
  body: NonNullable<BodyOf<operations[Id]>>;
  token: string | null;
};

/** An operation without a JSON response returns nothing, or the text of a file. */
export type FakeResponse<Id extends OperationId> = [ResponseBody<Id>] extends [undefined]
  ? string | undefined | void
  : ResponseBody<Id>;

/** A handler stores and returns rows. It can throw an ApiError to send an error response. */
export type FakeHandler<Id extends OperationId> = (
  request: FakeRequest<Id>,
) => FakeResponse<Id> | Promise<FakeResponse<Id>>;

export type FakeHandlers = { [Id in OperationId]?: FakeHandler<Id> };

/** The signed-in user, shared by the handlers of all areas. */
export type FakeSession = { me: Me };
