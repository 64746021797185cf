import { pino, type DestinationStream, type Logger } from 'pino';

/** Keeps only the root cause: Drizzle's wrapper and pg's `detail` both quote query parameters. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  if (error.cause) return serializeError(error.cause);
  return { type: error.name, code: 'code' in error ? error.code : undefined, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
