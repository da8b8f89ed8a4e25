import { destination, pino, type DestinationStream, type Logger } from 'pino';

/**
 * Keeps an error's type, code and stack frames. Its message is dropped, because PostgreSQL and
 * SMTP errors quote row values and addresses.
 */
function serializeError(error: unknown) {
  const { name, code, stack } = Object(error) as Partial<NodeJS.ErrnoException>;
  const frames = stack?.split('\n').filter((line) => /^ {4}at .*:\d+\)?$/.test(line));
  return { type: name, code, frames: frames?.map((frame) => frame.trim()) };
}

export function createLogger(level: string, stream: DestinationStream = destination()): Logger {
  return pino({ level, serializers: { error: serializeError } }, stream);
}
