import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponseObject,
} from 'zod-openapi';
import { STATUS_BY_ERROR_CODE } from '../domain/apiError.js';
import { entitySchemas, entityTypes, fieldGroups } from '../validations/entity.schemas.js';
import { errorResponseSchema, type ErrorCode } from '../validations/error.schemas.js';
import { syncChangeSchema } from '../validations/sync.schemas.js';
import type { Route } from './defineRoute.js';
import { routes } from './index.js';

const JSON_MEDIA_TYPE = 'application/json';

function createEntitiesSchema(): z.ZodType {
  const entries = entityTypes.map((entityType) => {
    const id = entityType.charAt(0).toUpperCase() + entityType.slice(1);
    const metadata = { id, 'x-field-groups': fieldGroups[entityType] ?? [] };
    return [entityType, entitySchemas[entityType].meta(metadata)];
  });
  return z.strictObject(Object.fromEntries(entries));
}

const entitiesSchema = createEntitiesSchema();

function describeResponse(
  description: string,
  schema: z.ZodType,
  mediaType = JSON_MEDIA_TYPE,
): ZodOpenApiResponseObject {
  return { description, content: { [mediaType]: { schema } } };
}

function listErrorCodes(route: Route): ErrorCode[] {
  const codes: ErrorCode[] = ['internal_error', 'service_unavailable'];
  if (route.body || route.params || route.query) codes.push('validation_error');
  if (route.body) codes.push('payload_too_large');
  if (route.hasIpLimit || !route.isPublic) codes.push('rate_limited');
  if (!route.isPublic) codes.push('unauthorized', 'account_deleted');
  return [...codes, ...(route.errorCodes ?? [])];
}

function describeResponses(route: Route): Record<string, ZodOpenApiResponseObject> {
  const responses: Record<string, ZodOpenApiResponseObject> = route.response
    ? { 200: describeResponse('OK', route.response, route.responseMediaType) }
    : { 204: { description: 'No content' } };
  const errorCodes = listErrorCodes(route);
  for (const status of new Set(errorCodes.map((code) => STATUS_BY_ERROR_CODE[code]))) {
    const matchingCodes = errorCodes.filter((code) => STATUS_BY_ERROR_CODE[code] === status);
    responses[status] = describeResponse(matchingCodes.join(', '), errorResponseSchema);
  }
  return responses;
}

function describeParameters({ params, query }: Route): ZodOpenApiOperationObject['requestParams'] {
  if (!params && !query) return undefined;
  return { ...(params && { path: params }), ...(query && { query }) };
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  return {
    operationId: route.operationId,
    summary: route.summary,
    security: route.isPublic ? [] : [{ bearerAuth: [] }],
    requestParams: describeParameters(route),
    requestBody: route.body && {
      required: true,
      content: { [route.bodyMediaType ?? JSON_MEDIA_TYPE]: { schema: route.body } },
    },
    responses: describeResponses(route),
  };
}

export function createOpenApiDocument(): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    paths[route.path] = { ...paths[route.path], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Dogear API', version: '1.1.0' },
    paths,
    components: {
      schemas: { Entities: entitiesSchema, SyncChange: syncChangeSchema },
      securitySchemes: { bearerAuth: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
    },
  });
}
