import { addProtocol, type GetResourceResponse, type RequestParameters } from 'maplibre-gl';
import { Protocol } from 'pmtiles';

import type { Simulator } from '../../../simulator/Simulator';
import { fetchThroughCache } from './tileCache';

const ASSET_PREFIX = 'asset://';
const NETWORK_PREFIX = 'network://';
const ASSET_URLS = import.meta.glob<string>('../../../../assets/map/**/*.{json,pbf,png,ttf}', {
  query: '?url',
  import: 'default',
  eager: true,
});

async function readBody(
  response: Response,
  { type }: RequestParameters,
): Promise<GetResourceResponse<ArrayBuffer | object>> {
  return { data: type === 'json' ? await response.json() : await response.arrayBuffer() };
}

/** Adds the URL schemes that MapLibre Native has built in, and the simulated network. */
export function registerProtocols(simulator: Simulator): void {
  addProtocol('pmtiles', new Protocol().tile);
  addProtocol('asset', async (request) => {
    const assetUrl = ASSET_URLS[`../../../../assets/${request.url.slice(ASSET_PREFIX.length)}`];
    return readBody(await fetch(assetUrl), request);
  });
  addProtocol('network', async (request, { signal }) => {
    const url = decodeURIComponent(request.url.slice(NETWORK_PREFIX.length));
    const bytes = await fetchThroughCache(simulator, url, signal);
    return readBody(new Response(new Uint8Array(bytes)), request);
  });
}

/** Sends every HTTP request through the simulated network. */
export function routeRequest(url: string): RequestParameters {
  return { url: /^https?:/.test(url) ? NETWORK_PREFIX + encodeURIComponent(url) : url };
}
