export interface Network {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  fetch(request: Request): Promise<Response>;
  /** A trigger to try the server, not proof that it is reachable. Returns the function that unsubscribes. */
  subscribeToReconnect(listener: () => void): () => void;
}
