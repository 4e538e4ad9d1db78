import { ChunkedDecoder } from './ChunkedDecoder';

/** A memory limit of 16 KiB, for a server whose header never ends. */
const MAXIMUM_HEADER_LENGTH = 16_384;
const STATUS_LINE = /^(ICY|SOURCETABLE|HTTP\/1\.[01]) +(\d{3})/;
const EMPTY_BYTES = new Uint8Array(0);

/** `caster_error` is any other error status. `not_ntrip` is a reply in another protocol. */
export type NtripRejection =
  'unauthorized' | 'forbidden' | 'unknown_mountpoint' | 'caster_error' | 'not_ntrip';

export type ResponseKind = 'stream' | 'source-table' | NtripRejection;

const REJECTIONS_BY_STATUS: Readonly<Partial<Record<string, NtripRejection>>> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'unknown_mountpoint',
};

/** `header` ends in a line feed. Returns null while more lines are needed. */
function classifyHeader(header: string): ResponseKind | null {
  const match = STATUS_LINE.exec(header);
  if (match === null) {
    return /^ERROR - Bad Password/i.test(header) ? 'unauthorized' : 'not_ntrip';
  }
  const [, protocol, status] = match;
  if (status !== '200') {
    return REJECTIONS_BY_STATUS[status] ?? 'caster_error';
  }
  // In version 1, data can follow the status line without a blank line.
  if (protocol === 'ICY') {
    return 'stream';
  }
  if (protocol === 'SOURCETABLE') {
    return 'source-table';
  }
  if (!header.endsWith('\n\r\n') && !header.endsWith('\n\n')) {
    return null;
  }
  if (/^content-type: *text\/html/im.test(header)) {
    return 'not_ntrip';
  }
  return /^content-type: *gnss\/sourcetable/im.test(header) ? 'source-table' : 'stream';
}

/** Parses the response of an NTRIP 1 or NTRIP 2 caster as it arrives. */
export class ResponseParser {
  /** Null until the header is complete. */
  kind: ResponseKind | null = null;

  private header = '';
  private chunkedDecoder: ChunkedDecoder | null = null;

  /** Whether a chunked body has ended or become undecodable. Other bodies end with the connection. */
  get hasEnded(): boolean {
    return this.chunkedDecoder !== null && this.chunkedDecoder.status !== 'open';
  }

  /** Returns the part of the body that `bytes` contains. */
  parseBytes(bytes: Uint8Array): Uint8Array {
    let offset = 0;
    while (this.kind === null && offset < bytes.length) {
      this.addHeaderCharacter(String.fromCharCode(bytes[offset]));
      offset += 1;
    }
    if (this.kind !== 'stream' && this.kind !== 'source-table') {
      return EMPTY_BYTES;
    }
    const body = bytes.subarray(offset);
    return this.chunkedDecoder?.decodeBytes(body) ?? body;
  }

  private addHeaderCharacter(character: string): void {
    this.header += character;
    if (this.header.length > MAXIMUM_HEADER_LENGTH) {
      this.kind = 'not_ntrip';
    } else if (character === '\n') {
      this.kind = classifyHeader(this.header);
      if (this.kind !== null && /^transfer-encoding: *chunked/im.test(this.header)) {
        this.chunkedDecoder = new ChunkedDecoder();
      }
    }
  }
}
