import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Pool } from 'pg';

import type { LatLon } from '../../src/core/geodesy/LatLon';
import { isLanguage, type Language } from '../../src/core/locale/Language';
import { runQuery } from '../database/runQuery';
import { findNearestPlace } from '../search/findNearestPlace';
import { formatResult } from '../search/formatResult';
import { searchPlaces } from '../search/searchPlaces';
import { hasArabicLetter } from '../text/splitWords';
import { healthSchema, reverseSchema, searchSchema } from './schemas';

interface SearchParameters {
  readonly q: string;
  readonly limit: number;
  readonly lang?: Language;
}

interface ReverseParameters extends LatLon {
  readonly lang?: Language;
}

const EMPTY_INDEX_ERROR = { message: 'The place index is empty' };

/** The first supported language of `Accept-Language`, which clients list by preference. */
function getAcceptedLanguage(request: FastifyRequest): Language {
  const languageRanges = (request.headers['accept-language'] ?? '').toLowerCase().split(',');
  return languageRanges.map((range) => range.trim().split(/[-;]/)[0]).find(isLanguage) ?? 'en';
}

export function registerRoutes(server: FastifyInstance, pool: Pool): void {
  server.get<{ Querystring: SearchParameters }>(
    '/geocode/search',
    { schema: searchSchema },
    (request) => {
      const { q: text, limit, lang } = request.query;
      const language = lang ?? (hasArabicLetter(text) ? 'ar' : getAcceptedLanguage(request));
      return searchPlaces(pool, { text, limit, language });
    },
  );

  server.get<{ Querystring: ReverseParameters }>(
    '/geocode/reverse',
    { schema: reverseSchema },
    async (request, reply) => {
      const place = await findNearestPlace(pool, request.query);
      if (place === null) {
        return reply.code(404).send(EMPTY_INDEX_ERROR);
      }
      return formatResult(place, request.query.lang ?? getAcceptedLanguage(request));
    },
  );

  server.get(
    '/health',
    { schema: healthSchema, config: { rateLimit: false } },
    async (_, reply) => {
      const [{ placeCount }] = await runQuery<{ placeCount: number }>(pool, {
        text: 'SELECT coalesce(sum(place_count), 0)::integer AS "placeCount" FROM datasets',
      });
      return placeCount > 0
        ? { status: 'ok', placeCount }
        : reply.code(503).send(EMPTY_INDEX_ERROR);
    },
  );

  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());
}
