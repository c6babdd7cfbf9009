import { z } from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';
import type { Route } from './route.js';
import { downloadSchema, errorSchema } from './schemas.js';

const binarySchema = z.string().meta({ format: 'binary' });

function describeRequestBody({ body, upload }: Route): ZodOpenApiOperationObject['requestBody'] {
  if (!upload) return body && { required: true, content: { 'application/json': { schema: body } } };

  const filesSchema =
    upload.maxFileCount === 1 ? binarySchema : z.array(binarySchema).max(upload.maxFileCount);
  const schema = z.object({
    ...(body instanceof z.ZodObject ? body.shape : {}),
    [upload.fieldName]: upload.minFileCount === 0 ? filesSchema.optional() : filesSchema,
  });
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function describeSuccess({ response }: Route): ZodOpenApiOperationObject['responses'] {
  if (!response) return { 204: { description: 'Done' } };
  if (response === downloadSchema) {
    return {
      200: { description: 'File', content: { 'application/octet-stream': { schema: binarySchema } } },
    };
  }
  return { 200: { description: 'OK', content: { 'application/json': { schema: response } } } };
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  return {
    operationId: route.operationId,
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ session: [] }],
    ...(typeof route.access === 'string' ? {} : { 'x-roles': route.access }),
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
    },
    requestBody: describeRequestBody(route),
    responses: { ...describeSuccess(route), default: { $ref: '#/components/responses/Error' } },
  };
}

export function createOpenApiDocument(routes: readonly Route[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }

  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Markwell API', version: '1.0.0' },
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: {
        Error: {
          description: 'Refusal or failure',
          content: { 'application/json': { schema: errorSchema } },
        },
      },
    },
  });
}
