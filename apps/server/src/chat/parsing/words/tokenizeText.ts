import { deburr } from 'es-toolkit/string';

export interface Token {
  /** Only a `number` can be a quantity. A `measure` is `30ml`, `2.5`, `$12` or a code such as `B12`. */
  kind: 'word' | 'number' | 'measure' | 'punctuation';
  /** In lowercase and without accents. */
  text: string;
  sourceText: string;
}

const UNIT_PATTERNS = {
  ml: 'mls?|mill?ilit[a-z]+',
  l: 'l|lts?|lit(?:re|er|ro|ri)s?',
  g: 'g|grs?|gram(?:m|me|mi|mo|o|a)?s?',
  kg: 'kgs?|kilos?|quilos?|chilo',
  oz: 'oz|ounces?',
  lb: 'lbs?|pounds?',
  m: 'm|m[eè]t(?:re|er|ro|ri)[sn]?',
  cm: 'cm|[cz]ent[ií]m[a-zè]+',
  mm: 'mm|mill?[ií]m[a-zè]+',
  in: 'inch(?:es)?|"|zoll|pouces?|pulgadas?|pollici|polegadas?',
  w: 'w|watts?|vatios',
  '€': '€|eur|euros?',
};
const OTHER_UNIT_PATTERN = 'mg|cl|[gt]b|mah|%|[$£]|dollars?|d[oó]lares|reais';
const UNIT_PATTERN = [...Object.values(UNIT_PATTERNS), OTHER_UNIT_PATTERN].join('|');
const UNIT_SPELLINGS = Object.entries(UNIT_PATTERNS).map(([unit, pattern]) => ({
  unit,
  pattern: new RegExp(`(?<=\\d)(?:${pattern})$`),
}));

/** Each replacement gives one spelling to the notations that its pattern matches. */
const NOTATIONS: [pattern: RegExp, replacement: string][] = [
  [/\bn(?:[ .]?[°º]|[or]?\.)(?= ?\d)/gi, '#'],
  [/[’‘`´]/g, "'"],
  [/(?<=\d ?)\*|\*(?= ?\d)/g, ' × '],
  [/(?<=\b(?:stk|st|pcs?|p[ck][kgt]|pz|uds?|un(?:i?d)?|u|fl|bott?|bout|btl|conf|paq|cx))\./gi, ' '],
  [/(?<=\b(?:(?<!\d ?)gr|tg|tam|ex|r[eé]f))\./gi, ' '],
  // An emoticon, an emoji or a dash between words separates them as a comma does.
  [/[:;]-?[()DP]+(?![a-zà-ÿ])/g, ','],
  [
    /(?<=[a-zà-ÿ]{3})(?: [-–—] (?!\d{1,2}$)| ?(?:\p{Extended_Pictographic}\S* )+)(?=[\da-zà-ÿ])/gimu,
    ', ',
  ],
  [/grö(?:ß|ss)e\b/gi, 'Groesse'], // Without its umlaut, `Größe` reads as `große`.
  [/\bhatten?\b(?! gern)/gi, 'war'], // The past tense would read as the request `hätte`.
  [
    /\b(?:half an?|medio|(?:un )?demi|(?:ein )?halbes|mezzo|meio)[ -](?:kilo|quilo|chilo|kg)\b/gi,
    '500g',
  ],
  [
    /\b(?:half an?|medio|(?:un )?demi|(?:einen )?halben|mezzo|meio)[ -]lit(?:re|er|ro)\b/gi,
    '500ml',
  ],
  [/\bchili(?= d[i'])|(?<=\bda \w+ )chili\b/gi, 'kg'], // Outside Italian, `chili` is a pepper.
  [/\bwe're\b/gi, 'we are'], // Without its apostrophe, it reads as `were`.
  [/\(((?:[^\s()]+ ){3}[^()]+)\)/g, ', $1,'], // A long parenthesis is a remark, not a variant.
  [/,(?= ob )/gi, ''], // `ich wollte fragen, ob…` is one request.
  [/(?<=\d)er\b/gi, ''],
  [/\bt(?:ee)?[ -]?(?=shirt)/gi, 'T '],
  [/\b(?:extra[ -]?|x-)(?:large|grande)\b/gi, 'XL'],
  [/\b(?:extra[ -]?|x-)small\b/gi, 'XS'],
  [/\bpb\b/gi, 'peanut butter'],
  [/(?<!my )\bgf\b/gi, 'gluten free'],
];

const TOKEN_PATTERN = new RegExp(
  [
    `(?<measure>${[
      `(?<![\\p{L}\\d])\\d{2,3} ?[x×] ?\\d{2,3}(?: ?cm|(?!\\d| ?(?:${UNIT_PATTERN})(?!\\p{L})))`,
      `\\d+(?:[.,]\\d+)?[ -]?(?:${UNIT_PATTERN})(?!(?!x\\d)[\\p{L}\\d'])`,
      `(?:${UNIT_PATTERNS.kg}|lit(?:re|er|ro|ri)s?)\\b`,
      '\\d+[a-wyz]\\d+',
      '\\d+(?:x+l|st|nd|rd|th|[ap]m|h|a)(?!\\p{L})',
      '(?<![\\p{L}\\d])[a-wyz]\\d+',
      '[€$£] ?\\d+(?:[.,]\\d+)?',
      '\\d+(?:[.,/⁄:-]\\d+)+',
      '(?<![\\p{L}\\d])-\\d+',
      '(?<=\\p{L})(?<!(?<!\\p{L})x)\\d+',
    ].join('|')})`,
    '(?<number>\\d+)',
    '(?<punctuation>:\\s*|[,;.!?\\n])',
    // The `x` of `2xlavender`, and the elided article of `l'huile` or `dell'olio`.
    "(?<=\\d)x|(?:[cdjlmnst]|qu|un|[dn]ell|d?all|sull|quest|quell|dov|cos|nient|anch)'(?!s\\b)(?=[\\p{L}\\d])",
    "\\p{L}[\\p{L}\\p{M}]*(?:'\\p{L}+)*|[&+#×]",
  ].join('|'),
  'giu',
);

/** Returns `text` in lowercase, without accents or apostrophes. */
export function normalizeSpelling(text: string): string {
  return deburr(text).toLowerCase().replaceAll("'", '');
}

/** A unit without an amount, as in `a kilo` or `Apples (kg)`, has the amount 1. */
function normalizeMeasure(sourceText: string): string {
  const text = sourceText
    .toLowerCase()
    .replace(/^(?=\D+$)/, '1')
    .replace(/ |-(?=\D)/g, '')
    .replace(/^(\d+)[x×](\d+)(?:cm)?$/, '$1x$2')
    .replace(/^(\d\d)\/(\d\d)$/, '$1-$2')
    .replace(/^([€$£])(.+)/, '$2$1')
    .replace(',', '.');
  return UNIT_SPELLINGS.reduce((result, { unit, pattern }) => result.replace(pattern, unit), text);
}

function createToken({ 0: sourceText, groups = {} }: RegExpExecArray): Token {
  if (groups.measure) return { kind: 'measure', text: normalizeMeasure(sourceText), sourceText };
  if (groups.number) return { kind: 'number', text: sourceText, sourceText };
  if (groups.punctuation) return { kind: 'punctuation', text: sourceText.charAt(0), sourceText };
  return { kind: 'word', text: normalizeSpelling(sourceText), sourceText };
}

export function tokenizeText(text: string): Token[] {
  const normalizedText = NOTATIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  ).normalize('NFKC');
  return Array.from(normalizedText.matchAll(TOKEN_PATTERN), createToken);
}

export function joinTokens(tokens: Token[]): string {
  return tokens.map((token) => token.text).join(' ');
}

/** Makes one token of several, as of the words of `half a dozen`. */
export function mergeTokens(tokens: Token[]): Token {
  const sourceText = tokens.map((token) => token.sourceText).join(' ');
  return { kind: 'word', text: joinTokens(tokens), sourceText };
}
