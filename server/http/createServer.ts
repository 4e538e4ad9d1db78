import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from 'fastify';
import type { DestinationStream } from 'pino';

import { MS_PER_MINUTE } from '../../src/core/units/time';
import { createPool } from '../database/createPool';
import { DatabaseUnavailableError } from '../database/runQuery';
import type { ServerConfig } from '../readServerConfig';
import { registerRoutes } from './registerRoutes';

const REQUEST_TIMEOUT_MS = 30_000;
const DATABASE_RETRY_DELAY_S = 5;

/** Omits blank values, which the validator would convert to the number 0. */
function parseQueryString(queryString: string): Record<string, string> {
  const entries = [...new URLSearchParams(queryString)];
  return Object.fromEntries(entries.filter(([, value]) => value.trim() !== ''));
}

/** Logs no error message, since one can quote search text or coordinates. */
function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error instanceof DatabaseUnavailableError) {
    request.log.error({ code: error.code }, 'Database query failed');
    reply.header('Retry-After', DATABASE_RETRY_DELAY_S);
    return reply.code(503).send({ message: error.message });
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return reply.code(error.statusCode).send({ message: error.message });
  }
  const stackFrames = error.stack?.replace(error.message, '');
  request.log.error({ code: error.code, stackFrames }, 'Request failed');
  return reply.code(500).send({ message: 'Internal server error' });
}

/** Connects to the database on demand. `close` finishes the requests in progress. */
export async function createServer(
  config: ServerConfig,
  logStream: DestinationStream = process.stdout,
): Promise<FastifyInstance> {
  const server = fastify({
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { querystringParser: parseQueryString },
    // With strictNumbers, the text "Infinity" is converted and then skips the range checks.
    ajv: { customOptions: { strictNumbers: false } },
    logger: { level: config.logLevel, stream: logStream },
    // Fastify's request log has the query string and the client's address.
    logController: new LogController({ disableRequestLogging: true }),
  });
  server.addHook('onResponse', (request, { statusCode, elapsedTime }, done) => {
    const route = request.routeOptions.url;
    request.log.info(
      { route, statusCode, durationMs: Math.round(elapsedTime) },
      'Request completed',
    );
    done();
  });

  // A phone's HTTP cache would keep the URL, with its search text or coordinates, on the disk.
  server.addHook('onSend', (_, reply, _payload, done) => {
    reply.header('Cache-Control', 'no-store');
    done();
  });

  const pool = createPool(config);
  pool.on('error', () => server.log.warn('An idle database connection was lost'));
  server.addHook('onClose', () => pool.end());
  // `close` waits for every keep-alive connection that was busy when it was called.
  server.addHook('onSend', (_, reply, _payload, done) => {
    if (!server.server.listening) {
      reply.header('Connection', 'close');
    }
    done();
  });

  await server.register(cors, {
    origin: config.corsOrigins.length > 0 ? config.corsOrigins : '*',
    methods: ['GET'],
    exposedHeaders: ['Retry-After'],
  });
  await server.register(rateLimit, { max: config.rateLimitPerMinute, timeWindow: MS_PER_MINUTE });
  await server.register(swagger, {
    openapi: {
      info: {
        title: 'Offline Navigation Toolkit geocoder',
        description: 'Data: GeoNames (CC BY 4.0) and © OpenStreetMap contributors (ODbL 1.0).',
        version: '1.0.0',
      },
    },
  });

  server.setErrorHandler(sendError);
  // The default handler logs the URL.
  server.setNotFoundHandler((_, reply) =>
    reply.code(404).send({ message: 'Unknown route; /openapi.json lists the routes' }),
  );
  registerRoutes(server, pool);
  return server;
}
