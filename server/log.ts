import { destination, pino, type Logger } from "pino";

const MAX_UNWRITTEN_BYTES = 1024 * 1024;

/** Database errors carry the failing row in other fields, and a row can hold a secret. */
const errorSummary = ({ name, message, code, stack }: NodeJS.ErrnoException): object => ({
  name,
  message,
  code,
  stack,
});

export function createLog(level: string): Logger {
  const output = destination({ sync: true, maxLength: MAX_UNWRITTEN_BYTES });
  // When the disk is full the log is the least of it, and must not stop the server.
  output.on("error", () => {});
  return pino({ level, serializers: { err: errorSummary } }, output);
}
