import { AXIS_LABELS, CONJUNCTIONS, HEMISPHERE_WORDS, HOMONYMS, IGNORED_WORDS } from './vocabulary';

export type TokenKind =
  | 'number'
  /** A comma between two digits: either a decimal separator or a value separator. */
  | 'digitComma'
  /** A colon between two digits, as in "48:51:30". */
  | 'digitColon'
  | 'degreeMark'
  | 'minuteMark'
  | 'secondMark'
  | 'hemisphere'
  | 'label'
  | 'separator'
  | 'conjunction'
  /** Anything that cannot be part of a coordinate pair. */
  | 'prose';

export interface Token {
  readonly kind: TokenKind;
  /** In lower case. */
  readonly text: string;
}

/** Latin and Arabic letters. */
const LETTER = String.raw`[a-z\u00c0-\u024f\u0621-\u064a]`;

/** A placeholder, a formula, or a letter that starts no hemisphere and no label. */
const UNKNOWN_DIGIT = String.raw`\?\?|\([a-z][-+*/]|(?![nsewo]|lat|lon|lng)[a-z]`;

const CURRENCY = String.raw`[$€£¥]|(?:euros?|eur|usd|gbp|chf|d[oó]ll?are?s?|pesos?|dirhams?)\b`;

type LexemeKind = TokenKind | 'word' | 'ignored';

/** The first pattern that matches wins. No pattern has a capturing group. */
const LEXEME_PATTERNS: readonly (readonly [LexemeKind, string])[] = [
  // Digits that are no angle: a version, a date, an exponent, a trailing sign, a quantity.
  ['prose', String.raw`\d+(?:\.\d+){2,}`],
  ['prose', String.raw`(?<![.,:°'"])\d+(?:[-/]\d+)+(?![.,:]?\d| ?°)`],
  [
    'prose',
    String.raw`[+-]?\d+(?:\.\d+)?(?:e[+-]\d+|-(?! ?\w)| ?(?:k?m|ft|kg)\b| ?%| ?(?:${CURRENCY}))`,
  ],
  ['prose', String.raw`[$€£¥] ?\d+(?:\.\d+)?`],
  // A number with an unknown digit within its first three decimals: "122° 20.8B7".
  ['prose', String.raw`[+-]?(?:\d+° ?)?\d+(?:\.\d{0,2})?(?:${UNKNOWN_DIGIT})`],
  ['number', String.raw`[+-]?(?:\d+(?:\.\d+)?|(?<![\w.])\.\d+)`],
  ['digitComma', String.raw`(?<=\d),(?=\d)`],
  ['digitColon', String.raw`(?<=\d):(?=\d)`],
  ['degreeMark', String.raw`(?<=\d ?)°`],
  // After the first number of a value, a quote is a quotation mark unless a digit follows it.
  ['minuteMark', String.raw`'(?<=\d(?: ?[°'] ?| )\d[\d.,]{0,20} ?')|(?<=\d)'(?=\d)`],
  ['secondMark', String.raw`"(?<=[°'] ?\d[\d.,]{0,20} ?")|(?<=\d)"(?=\d)`],
  ['separator', String.raw`[,;/|&\n-]`],
  ['word', `${LETTER}+(?:'${LETTER}+)*`],
  // White space, brackets, quotation marks, other punctuation and emoji.
  ['ignored', String.raw`[ ()[\]{}<>'"«»°.:=!?*_@~≈\ud800-\udfff]`],
  ['prose', '.'],
];

const LEXEME = new RegExp(LEXEME_PATTERNS.map(([, source]) => `(${source})`).join('|'), 'gi');

const HEADER_KINDS: readonly TokenKind[] = ['label', 'separator', 'conjunction'];

function classifyWord(word: string, previousToken: Token | undefined): TokenKind | 'ignored' {
  const lowerCaseWord = word.toLowerCase();
  if (IGNORED_WORDS.has(lowerCaseWord)) {
    return 'ignored';
  }
  if (HEMISPHERE_WORDS.has(lowerCaseWord)) {
    return HOMONYMS.has(word) && previousToken?.kind === 'prose' ? 'prose' : 'hemisphere';
  }
  if (AXIS_LABELS.has(lowerCaseWord)) {
    return 'label';
  }
  return CONJUNCTIONS.has(lowerCaseWord) ? 'conjunction' : 'prose';
}

function removeTrailingSeparators(tokens: Token[]): void {
  while (tokens[tokens.length - 1]?.kind === 'separator') {
    tokens.pop();
  }
}

/** Whether `tokens` ends with a label that precedes its value instead of following it. */
function endsWithPrefixLabel(tokens: readonly Token[]): boolean {
  const kindBeforeLast: TokenKind | undefined = tokens[tokens.length - 2]?.kind;
  return (
    tokens[tokens.length - 1]?.kind === 'label' &&
    (kindBeforeLast === undefined || kindBeforeLast === 'prose' || kindBeforeLast === 'separator')
  );
}

/** A header such as "lon, lat: 2.29, 48.85" reduces to its first label, which gives the order. */
function isRedundant(kind: TokenKind, precedingTokens: readonly Token[]): boolean {
  if (kind === 'separator' && precedingTokens.length === 0) {
    return true;
  }
  return HEADER_KINDS.includes(kind) && endsWithPrefixLabel(precedingTokens);
}

/** Splits normalised `text` into tokens, with no separator at either end. */
export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  for (const match of text.matchAll(LEXEME)) {
    const lexeme = match[0];
    const [lexemeKind] = LEXEME_PATTERNS[match.indexOf(lexeme, 1) - 1];
    const kind =
      lexemeKind === 'word' ? classifyWord(lexeme, tokens[tokens.length - 1]) : lexemeKind;
    if (kind !== 'ignored' && !isRedundant(kind, tokens)) {
      tokens.push({ kind, text: lexeme.toLowerCase() });
    }
  }
  removeTrailingSeparators(tokens);
  return tokens;
}
