import { destination, type DestinationStream } from 'pino';

/** Workers share standard output, and a pipe keeps a write whole only up to 4,096 bytes. */
const BUFFER_LENGTH_BYTES = 3072;
const FLUSH_INTERVAL_MS = 200;

/** Buffers standard output, since a system call for each log line is costly under load. */
export function createLogStream(): DestinationStream {
  const stream = destination({
    sync: true,
    minLength: BUFFER_LENGTH_BYTES,
    periodicFlush: FLUSH_INTERVAL_MS,
  });
  process.on('exit', () => stream.flushSync());
  return stream;
}
