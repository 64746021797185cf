import document from '../../openapi.json' with { type: 'json' };

export const { schemas } = document.components;

export const operations = Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    method,
    path,
    requiresToken: operation.security.length > 0,
    parameterNames: (operation.parameters ?? [])
      .filter((parameter) => parameter.in === 'path')
      .map(({ name }) => name),
    bodySchema: operation.requestBody?.content['application/json']?.schema,
    statuses: Object.keys(operation.responses).map(Number),
  })),
);

/** Replaces each `{name}` of an OpenAPI path. */
export function formatPath(path: string, getParameter: (name: string) => string) {
  return path.replaceAll(/\{(\w+)\}/g, (_, name) => getParameter(name));
}
