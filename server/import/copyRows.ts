import { pipeline } from 'node:stream/promises';
import type { Client } from 'pg';
import { from as createCopyStream } from 'pg-copy-streams';

export type CopyValue = string | number | boolean | null | readonly (string | number)[];

const CHUNK_LENGTH = 64 * 1024;

function formatArray(elements: readonly (string | number)[]): string {
  const escapedElements = elements.map((element) => String(element).replace(/["\\]/g, '\\$&'));
  return `{${escapedElements.map((element) => `"${element}"`).join(',')}}`;
}

/** Formats `value` for COPY's text format. Control characters become spaces. */
function formatValue(value: CopyValue): string {
  if (value === null) {
    return '\\N';
  }
  const text = typeof value === 'object' ? formatArray(value) : String(value);
  return text.replace(/[\\\p{Cc}]/gu, (character) => (character === '\\' ? '\\\\' : ' '));
}

/** Streams `items` into `target`, a table name with an optional column list. */
export async function copyRows<Item>(
  client: Client,
  target: string,
  items: Iterable<Item> | AsyncIterable<Item>,
  createRow: (item: Item) => readonly CopyValue[],
): Promise<void> {
  async function* formatChunks(): AsyncGenerator<string> {
    let chunk = '';
    for await (const item of items) {
      chunk += `${createRow(item).map(formatValue).join('\t')}\n`;
      if (chunk.length >= CHUNK_LENGTH) {
        yield chunk;
        chunk = '';
      }
    }
    yield chunk;
  }

  const copyStream = client.query(createCopyStream(`COPY ${target} FROM STDIN`));
  await pipeline(formatChunks, copyStream);
}
