import { normalizeText } from '@shop/core/text/normalizeText';

export interface Token {
  /** Only a `number` can be a quantity. A `measure` is `30ml`, `2.5`, `$12` or the `12` of `B12`. */
  kind: 'word' | 'number' | 'measure' | 'punctuation';
  /** In lowercase and without accents. */
  text: string;
  sourceText: string;
}

const UNIT_PATTERNS = {
  ml: 'mls?|mill?ilit\\p{L}+',
  l: 'l|lit(?:re|er|ro|ri)s?',
  g: 'gr?|gram(?:m|me|mi|mo|o|a)?s?',
  kg: 'kgs?|kilos?',
  oz: 'oz|ounces?',
  lb: 'lbs?|pounds?',
};
const OTHER_UNIT_PATTERN = 'mg|cl|cm|mm|%|[€$£]|euros?|dollars?|d[oó]lares|reais';
const UNIT_SPELLINGS = Object.entries(UNIT_PATTERNS).map(([unit, pattern]) => ({
  unit,
  pattern: new RegExp(`(?<=\\d)(?:${pattern})$`, 'u'),
}));

const TOKEN_PATTERN = new RegExp(
  [
    `(?<measure>${[
      `\\d+(?:[.,]\\d+)?[ -]?(?:${Object.values(UNIT_PATTERNS).join('|')}|${OTHER_UNIT_PATTERN})(?!(?!x\\d)[\\p{L}'])`,
      '\\d+(?:x+l|st|nd|rd|th|[ap]m|h)(?!\\p{L})',
      '[€$£] ?\\d+(?:[.,]\\d+)?',
      '\\d+(?:[.,/:-]\\d+)+',
      '(?<![\\p{L}\\d])-\\d+',
      '(?<=\\p{L})(?<!(?<!\\p{L})x)\\d+',
    ].join('|')})`,
    '(?<number>\\d+)',
    '(?<punctuation>[,;.!?\\n])',
    // The `x` of `2xlavender`, and the elided article of `l'huile` or `dell'olio`.
    "(?<=\\d)x|(?:[cdjlmnst]|qu|un|[dn]ell|d?all|sull|quest|quell|dov|cos|nient)(?='(?!s\\b)\\p{L})",
    "\\p{L}[\\p{L}\\p{M}]*(?:'\\p{L}+)*|[&+#×]",
  ].join('|'),
  'giu',
);

function normalizeMeasure(sourceText: string): string {
  const text = sourceText
    .toLowerCase()
    .replace(/ |-(?=\D)/g, '')
    .replace(',', '.');
  return UNIT_SPELLINGS.reduce((result, { unit, pattern }) => result.replace(pattern, unit), text);
}

function createToken({ 0: sourceText, groups = {} }: RegExpExecArray): Token {
  if (groups.measure) return { kind: 'measure', text: normalizeMeasure(sourceText), sourceText };
  if (groups.number) return { kind: 'number', text: sourceText, sourceText };
  if (groups.punctuation) return { kind: 'punctuation', text: sourceText, sourceText };
  return { kind: 'word', text: normalizeText(sourceText) || sourceText, sourceText };
}

export function tokenize(text: string): Token[] {
  const plainText = text
    .replace(/\bn(?: ?[°º]|[or]\.)(?= ?\d)/gi, '#')
    .replace(/[’‘`´]/g, "'")
    .normalize('NFKC')
    .replaceAll('⁄', '/')
    .replace(/(?<=\d ?)\*|\*(?= ?\d)/g, ' × ')
    .replace(/(?<=\b(?:stk|st|pcs?|pz|uds?|unid|u))\./gi, ' ');
  return Array.from(plainText.matchAll(TOKEN_PATTERN), createToken);
}
