import { LANGUAGES } from '../../src/core/locale/Language';

const MAXIMUM_QUERY_LENGTH = 1000;
const MAXIMUM_RESULT_LIMIT = 50;

const lat = { type: 'number', minimum: -90, maximum: 90, description: 'WGS 84 degrees north' };
const lon = { type: 'number', minimum: -180, maximum: 180, description: 'WGS 84 degrees east' };
const lang = {
  type: 'string',
  enum: LANGUAGES,
  description: 'Language of the labels. Default: ar for Arabic text, then Accept-Language, then en',
};

const result = {
  type: 'object',
  required: ['lat', 'lon', 'label'],
  properties: { lat, lon, label: { type: 'string' } },
};

function createErrorSchema(description: string): object {
  return {
    description,
    type: 'object',
    required: ['message'],
    properties: { message: { type: 'string' } },
  };
}

const errorResponses = {
  400: createErrorSchema('A parameter is invalid; the message names it'),
  429: createErrorSchema('The rate limit is exceeded; Retry-After gives the delay in seconds'),
  503: createErrorSchema('The database is unavailable or the statement timeout expired'),
};

export const searchSchema = {
  operationId: 'searchPlaces',
  summary: 'Find places by name or address',
  querystring: {
    type: 'object',
    required: ['q'],
    properties: {
      q: { type: 'string', minLength: 1, maxLength: MAXIMUM_QUERY_LENGTH },
      limit: { type: 'integer', minimum: 1, maximum: MAXIMUM_RESULT_LIMIT, default: 5 },
      lang,
    },
  },
  response: {
    200: { description: 'The matches, best first', type: 'array', items: result },
    ...errorResponses,
  },
};

export const reverseSchema = {
  operationId: 'findNearestPlace',
  summary: 'Find the place nearest to a position',
  querystring: { type: 'object', required: ['lat', 'lon'], properties: { lat, lon, lang } },
  response: {
    200: { description: 'The nearest place', ...result },
    404: createErrorSchema('The index is empty'),
    ...errorResponses,
  },
};

export const healthSchema = {
  operationId: 'checkHealth',
  summary: 'Check that the server can answer queries',
  response: {
    200: {
      description: 'The database is reachable and has places',
      type: 'object',
      required: ['status', 'placeCount'],
      properties: { status: { type: 'string', enum: ['ok'] }, placeCount: { type: 'integer' } },
    },
    503: createErrorSchema('The database is unavailable or the index is empty'),
  },
};
