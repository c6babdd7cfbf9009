import openApiDocument from '../../backend/openapi.json';
import type { OperationId } from '../../src/lib/apiTypes';

const ROUTES = Object.entries<Record<string, { operationId: string }>>(openApiDocument.paths)
  .flatMap(([template, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, { operationId }]) => ({
      method,
      operationId: operationId as OperationId,
      parameterCount: template.split('{').length - 1,
      pattern: new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
    })),
  )
  // A literal segment takes precedence over a parameter.
  .sort((first, second) => first.parameterCount - second.parameterCount);

export function findOperation(
  method: string,
  url: string,
): { operationId: OperationId; path: Record<string, string> } {
  const route = ROUTES.find((candidate) => candidate.method === method && candidate.pattern.test(url));
  if (!route) throw new Error(`openapi.json has no operation for ${method.toUpperCase()} ${url}`);
  return { operationId: route.operationId, path: { ...route.pattern.exec(url)?.groups } };
}
