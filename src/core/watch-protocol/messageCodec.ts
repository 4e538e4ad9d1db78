import type { PhoneMessage, WatchStatus } from './messages';

export const WATCH_PROTOCOL_VERSION = 1;

/** Design value: a `text` above 4,096 characters is not parsed. A valid status has under 200. */
const MAXIMUM_STATUS_LENGTH = 4096;

export function encodeMessage(message: PhoneMessage | WatchStatus): string {
  return JSON.stringify({ version: WATCH_PROTOCOL_VERSION, ...message });
}

function parseFields(text: string): Record<string, unknown> {
  try {
    return { ...JSON.parse(text) };
  } catch {
    return {};
  }
}

function isNullableString(value: unknown): value is string | null {
  return value === null || typeof value === 'string';
}

/** An absent `revision` or `destinationId` is null, because both watches' encoders omit nulls. */
export function decodeWatchStatus(text: string): WatchStatus | 'malformed' | 'other_version' {
  if (text.length > MAXIMUM_STATUS_LENGTH) {
    return 'malformed';
  }
  const { version, revision = null, destinationId = null, isActive } = parseFields(text);
  if (typeof version !== 'number') {
    return 'malformed';
  }
  if (version !== WATCH_PROTOCOL_VERSION) {
    return 'other_version';
  }
  return isNullableString(revision) &&
    isNullableString(destinationId) &&
    typeof isActive === 'boolean'
    ? { revision, destinationId, isActive }
    : 'malformed';
}
