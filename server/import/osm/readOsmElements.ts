import { createReadStream } from 'node:fs';
import { finished } from 'node:stream/promises';

import { getErrorMessage } from '../../../src/core/errors/getErrorMessage';
import type { LatLon } from '../../../src/core/geodesy/LatLon';

export type OsmTags = Readonly<Partial<Record<string, string>>>;

interface OsmMember {
  readonly type: string;
  readonly ref: number;
  readonly role: string;
}

export type OsmElement = { readonly id: number; readonly tags?: OsmTags } & (
  | ({ readonly type: 'node' } & LatLon)
  | { readonly type: 'way'; readonly refs: readonly number[] }
  | { readonly type: 'relation'; readonly members: readonly OsmMember[] }
);

/** Streams the nodes, ways and relations of a PBF file. */
export async function* readOsmElements(filePath: string): AsyncGenerator<OsmElement> {
  const { OSMTransform } = await import('osm-pbf-parser-node');
  const parser = new OSMTransform();
  try {
    // The parser throws from `write` on corrupt input, which `pipe` would leave uncaught.
    for await (const chunk of createReadStream(filePath)) {
      parser.write(chunk);
      for (let block = parser.read(); block !== null; block = parser.read()) {
        // The file header is the only item without a type.
        yield* block.filter((item: object) => 'type' in item);
      }
    }
    await finished(parser.end().resume());
  } catch (error) {
    throw new Error(`${filePath} is not a complete OSM PBF file: ${getErrorMessage(error)}`, {
      cause: error,
    });
  }
}
