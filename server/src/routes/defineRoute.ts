import type { Request } from 'express';
import type { ZodObject, ZodType } from 'zod';
import { ApiError, listErrorDetails } from '../domain/apiError.js';
import type { Caller, ServiceContext } from '../services/context.js';
import type { ErrorCode } from '../validations/error.schemas.js';

/** What both the router and the OpenAPI document read. */
interface RouteContract<Body, Params, Query, Result> {
  method: 'get' | 'post' | 'patch' | 'delete';
  /** In OpenAPI syntax: `/media/{id}`. */
  path: string;
  operationId: string;
  summary: string;
  params?: ZodObject & ZodType<Params>;
  query?: ZodObject & ZodType<Query>;
  body?: ZodType<Body>;
  /** JSON by default. A multipart body is parsed to `{ file: Buffer }`. */
  bodyMediaType?: 'multipart/form-data';
  maxBodyBytes?: number;
  /** A route without a response schema answers 204. */
  response?: ZodType<Result>;
  /** JSON by default. With another type, the handler returns a `Buffer`. */
  responseMediaType?: string;
  /** Sent with a successful response, over the default `Cache-Control: no-store`. */
  responseHeaders?: Record<string, string>;
  /** Codes other than those of authentication, validation and the rate limits. */
  errorCodes?: ErrorCode[];
  hasIpLimit?: boolean;
}

/** A response body that its handler has already serialized. */
export class SerializedJson {
  constructor(readonly text: string) {}
}

interface RouteInput<Body, Params, Query> {
  context: ServiceContext;
  body: Body;
  params: Params;
  query: Query;
}

export interface Route extends RouteContract<unknown, unknown, unknown, unknown> {
  isPublic: boolean;
  handleRequest(context: ServiceContext, request: Request, caller: Caller): Promise<unknown>;
}

function parseInput<Value>(schema: ZodType<Value> | undefined, input: unknown): Value {
  if (!schema) return undefined as Value;
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new ApiError(
    'validation_error',
    'Request does not match its schema',
    listErrorDetails(result.error),
  );
}

/** Defines a route that requires a bearer token. */
export function defineRoute<Body = undefined, Params = unknown, Query = unknown, Result = void>(
  contract: RouteContract<Body, Params, Query, Result>,
  handler: (
    input: RouteInput<Body, Params, Query> & { caller: Caller },
  ) => Promise<NoInfer<Result> | SerializedJson>,
): Route {
  return {
    ...contract,
    isPublic: false,
    handleRequest: (context, request, caller) =>
      handler({
        context,
        caller,
        params: parseInput<Params>(contract.params, request.params),
        query: parseInput<Query>(contract.query, request.query),
        body: parseInput(contract.body, request.body),
      }),
  };
}

export function definePublicRoute<
  Body = undefined,
  Params = unknown,
  Query = unknown,
  Result = void,
>(
  contract: RouteContract<Body, Params, Query, Result>,
  handler: (input: RouteInput<Body, Params, Query>) => Promise<NoInfer<Result>>,
): Route {
  return { ...defineRoute(contract, handler), isPublic: true };
}
