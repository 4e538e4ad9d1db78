/** A parsed link. React Native's `URL` is incomplete, and parses app schemes unlike a browser. */
export interface Link {
  /** Lower-case host of a web link, or the scheme with its colon, such as `waze:`. */
  readonly host: string;
  /** Still percent-encoded. */
  readonly path: string;
  /** Everything after the host, percent-decoded. */
  readonly resource: string;
  /** Non-empty, decoded parameters of the query and the fragment, by lower-case name. */
  readonly parameters: ReadonlyMap<string, string>;
}

/** Groups: an app scheme, or else the host without user information and port. */
const LINK_ORIGIN =
  /^(?:(?!https?:)([a-z][a-z\d.-]*:)(?!\d)|(?:https?:\/\/)?(?:[^/?#@]*@)?([^/?#:]*)(?::\d+)?)/i;

/** A sequence that is not UTF-8, as in a truncated link, stays encoded. */
export function decodePercentEncoding(text: string): string {
  return text.replace(/(?:%[\da-f]{2})+/gi, (sequence) => {
    try {
      return decodeURIComponent(sequence);
    } catch {
      return sequence;
    }
  });
}

export function decodeFormValue(text: string): string {
  return decodePercentEncoding(text.replaceAll('+', ' ')).trim();
}

/** The first occurrence of a name wins. Accepts the `&amp;` of a link copied from HTML. */
export function parseParameters(text: string): Map<string, string> {
  const parameters = new Map<string, string>();
  for (const [, rawName, rawValue] of text.matchAll(/[?&#](?:amp;)?([^?&#=]+)=([^&#]+)/g)) {
    const name = decodeFormValue(rawName).toLowerCase();
    const value = decodeFormValue(rawValue);
    if (value !== '' && !parameters.has(name)) {
      parameters.set(name, value);
    }
  }
  return parameters;
}

export function splitLink(url: string): Link {
  const [origin = '', appScheme, host = ''] = LINK_ORIGIN.exec(url) ?? [];
  const rawResource = url.slice(origin.length);
  return {
    host: (appScheme ?? host).toLowerCase(),
    path: rawResource.split(/[?#]/)[0],
    resource: decodePercentEncoding(rawResource),
    parameters: parseParameters(rawResource),
  };
}
