import type { components, operations, paths } from './schema';

export type Schemas = components['schemas'];
export type OperationId = keyof operations;
export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

type JsonContent<Holder> = Holder extends { content: { 'application/json': infer Body } } ? Body : undefined;

export type ResponseOf<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

export type BodyOf<Operation> = Operation extends { requestBody?: infer Holder }
  ? JsonContent<Holder>
  : undefined;

export type ParametersOf<Operation, Location extends 'path' | 'query'> = Operation extends {
  parameters: infer Parameters;
}
  ? Parameters[Location & keyof Parameters]
  : undefined;

/** The URL templates that have an operation for `Method`. */
export type UrlFor<Method extends HttpMethod> = {
  [Url in keyof paths]: paths[Url][Method] extends { responses: unknown } ? Url : never;
}[keyof paths];

export type OperationAt<Method extends HttpMethod, Url extends keyof paths> = paths[Url][Method];

export type ResponseBody<Id extends OperationId> = ResponseOf<operations[Id]>;
export type RequestBody<Id extends OperationId> = NonNullable<BodyOf<operations[Id]>>;
export type QueryParameters<Id extends OperationId> = NonNullable<ParametersOf<operations[Id], 'query'>>;
export type PathParameters<Id extends OperationId> = NonNullable<ParametersOf<operations[Id], 'path'>>;

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export type Me = ResponseOf<OperationAt<'get', '/me'>>;
export type Member = NonNullable<Me['member']>;
export type Institute = NonNullable<Me['institute']>;
export type Role = Member['role'];
