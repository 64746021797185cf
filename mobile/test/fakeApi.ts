import type { FakeServices } from '../../dev/mobile/fakes/createFakeServices';
import type { ApiErrorCode } from '../src/api/client';

type RouteHandler = (body: unknown) => Response | Promise<Response>;

export function buildErrorResponse(status: number, code: ApiErrorCode) {
  return Response.json({ error: { code, message: code } }, { status });
}

/**
 * Answers the routes in `handlers`, keyed like `POST /sync`, and leaves every other one unreachable.
 * Returns the list in which the answered requests are recorded.
 */
export function serveRoutes(
  { network }: Pick<FakeServices, 'network'>,
  handlers: Record<string, RouteHandler>,
) {
  const requests: { route: string; query: Record<string, string>; body: unknown }[] = [];
  network.setHandler(async (request) => {
    const { pathname, searchParams } = new URL(request.url);
    const route = `${request.method} ${pathname}`;
    const handleRoute = handlers[route];
    if (!handleRoute) throw new TypeError('Network request failed');
    const isJson = request.headers.get('Content-Type') === 'application/json';
    const body = isJson ? await request.json() : undefined;
    requests.push({ route, query: Object.fromEntries(searchParams), body });
    return handleRoute(body);
  });
  return requests;
}
