import type { Network } from '../../../mobile/src/services/network';
import { createEmitter } from '../createEmitter';

export type RequestHandler = (request: Request) => Response | Promise<Response>;

export type FakeNetwork = Network & {
  /** With null, the initial value, the device is offline and `fetch` rejects. */
  setHandler(handler: RequestHandler | null): void;
  emitReconnect(): void;
};

export function createFakeNetwork(): FakeNetwork {
  const { emit, subscribe } = createEmitter();
  let handleRequest: RequestHandler | null = null;
  return {
    apiUrl: 'https://api.dogear.test',
    fetch: async (request) => {
      if (!handleRequest) throw new TypeError('Network request failed');
      return handleRequest(request);
    },
    subscribeToReconnect: subscribe,
    setHandler: (handler) => {
      handleRequest = handler;
    },
    emitReconnect: emit,
  };
}
