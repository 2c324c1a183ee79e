import { normalizeText } from '@shop/core/text/normalizeText';

export interface Token {
  /** Only a `number` can be a quantity. A `measure` is `30ml`, `2.5`, `$12` or a code such as `B12`. */
  kind: 'word' | 'number' | 'measure' | 'punctuation';
  /** In lowercase and without accents. */
  text: string;
  sourceText: string;
}

const UNIT_PATTERNS = {
  ml: 'mls?|mill?ilit\\p{L}+',
  l: 'l|lit(?:re|er|ro|ri)s?',
  g: 'gr?|gram(?:m|me|mi|mo|o|a)?s?',
  kg: 'kgs?|kilos?|quilos?|chil[oi]',
  oz: 'oz|ounces?',
  lb: 'lbs?|pounds?',
  m: 'm|m[eè]t(?:re|er|ro|ri)[sn]?',
  cm: 'cm|[cz]ent[ií]m\\p{L}+',
  mm: 'mm|mill?[ií]m\\p{L}+',
  w: 'w|watts?|vatios',
  '€': '€|eur|euros?',
};
const OTHER_UNIT_PATTERN = 'mg|cl|[gt]b|mah|%|[$£]|dollars?|d[oó]lares|reais';
const UNIT_PATTERN = [...Object.values(UNIT_PATTERNS), OTHER_UNIT_PATTERN].join('|');
const UNIT_SPELLINGS = Object.entries(UNIT_PATTERNS).map(([unit, pattern]) => ({
  unit,
  pattern: new RegExp(`(?<=\\d)(?:${pattern})$`, 'u'),
}));

const ABBREVIATION_DOT_PATTERN =
  /(?<=\b(?:stk|st|pcs?|pz|uds?|unid|u|fl|(?<!\d ?)gr|tg|tam|ex|r[eé]f))\./gi;

const HALF_KILO_PATTERN =
  /\b(?:half a|medio|(?:un )?demi|(?:ein )?halbes|mezzo|meio)[ -](?:kilo|quilo|chilo|kg)\b/gi;
const ONE_KILO_PATTERN = /\b(?:(?:a|one) kilo(?= of)|(?:u[nm]|ein) (?:kilo|quilo|chilo|kg))\b/gi;

const TOKEN_PATTERN = new RegExp(
  [
    `(?<measure>${[
      `(?<![\\p{L}\\d])\\d{2,3} ?[x×] ?\\d{2,3}(?: ?cm|(?!\\d| ?(?:${UNIT_PATTERN})(?!\\p{L})))`,
      `\\d+(?:[.,]\\d+)?[ -]?(?:${UNIT_PATTERN})(?!(?!x\\d)[\\p{L}\\d'])`,
      '\\d+[a-wyz]\\d+',
      '\\d+(?:x+l|st|nd|rd|th|[ap]m|h|a)(?!\\p{L})',
      '(?<![\\p{L}\\d])[a-wyz]\\d+',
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
    .replace(/^(\d+)[x×](\d+)(?:cm)?$/, '$1x$2')
    .replace(/^([€$£])(.+)/, '$2$1')
    .replace(',', '.');
  return UNIT_SPELLINGS.reduce((result, { unit, pattern }) => result.replace(pattern, unit), text);
}

function createToken({ 0: sourceText, groups = {} }: RegExpExecArray): Token {
  if (groups.measure) return { kind: 'measure', text: normalizeMeasure(sourceText), sourceText };
  if (groups.number) return { kind: 'number', text: sourceText, sourceText };
  if (groups.punctuation) return { kind: 'punctuation', text: sourceText, sourceText };
  return { kind: 'word', text: normalizeText(sourceText) || sourceText, sourceText };
}

/** Gives one spelling to `nº 3` and `#3`, `2*` and `2×`, `2019er` and `2019`, and the like. */
function normalizeNotation(text: string): string {
  return text
    .replace(/\bn(?: ?[°º]|[or]\.)(?= ?\d)/gi, '#')
    .replace(/[’‘`´]/g, "'")
    .normalize('NFKC')
    .replaceAll('⁄', '/')
    .replace(/(?<=\d ?)\*|\*(?= ?\d)/g, ' × ')
    .replace(ABBREVIATION_DOT_PATTERN, ' ')
    .replace(/grö(?:ß|ss)e\b/gi, 'Groesse') // Without its umlaut, `Größe` reads as `große`.
    .replace(/\bhatten?\b(?! gern)/gi, 'war') // The past tense would read as the request `hätte`.
    .replace(HALF_KILO_PATTERN, '500g')
    .replace(ONE_KILO_PATTERN, '1kg')
    .replace(/(?<=\d)er\b/gi, '')
    .replace(/\bt(?:ee)?[ -]?(?=shirt)/gi, 'T ')
    .replace(/\b(?:extra[ -]?|x-)(?:large|grande)\b/gi, 'XL')
    .replace(/\b(?:extra[ -]?|x-)small\b/gi, 'XS');
}

export function tokenizeText(text: string): Token[] {
  return Array.from(normalizeNotation(text).matchAll(TOKEN_PATTERN), createToken);
}
