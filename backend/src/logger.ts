import { type DestinationStream, type Logger, pino } from 'pino';

interface SerializedError {
  name: string;
  code?: unknown;
  frames?: string[];
  cause?: SerializedError;
}

/** Omits `message`: database, JSON and SMTP errors quote parameter values, which may be personal data. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { name: typeof error };
  return {
    name: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack
      ?.replace(error.message, '')
      .match(/(?<=^ +at ).*/gm)
      ?.slice(0, 8),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers: { error: serializeError } }, destination);
}
