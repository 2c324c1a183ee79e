/** Street types that come before the street's name. */
const STREET_PREFIX =
  'calle|c/|avenida|avda|av|paseo|plaza|camino|carrera|carretera|carrer|rue|avenue|boulevard|bd|chemin|impasse|allée|quai|route|place|' +
  'via|viale|piazza|corso|vicolo|largo|rua|travessa|alameda|praça|estrada|rodovia';

/** Street types that come after the street's name. */
const STREET_SUFFIX =
  'street|st|road|rd|avenue|ave|lane|ln|drive|dr|close|court|ct|way|place|terrace|crescent|square|boulevard|blvd|' +
  'hill|gardens|grove|row|walk|mews|park|parkway|highway|circle|trail|cottage|house';

const GERMAN_STREET_SUFFIX = 'stra(?:ß|ss)e|str|weg|platz|allee|gasse|damm|ufer';

function createPattern(source: string): RegExp {
  return new RegExp(source, 'iu');
}

export const STREET_START_PATTERN = createPattern(`^(?:${STREET_PREFIX})(?!\\p{L})`);

export const STREET_WORD_PATTERN = createPattern(
  `(?:(?<!\\p{L})(?:${STREET_PREFIX}|${STREET_SUFFIX})|${GERMAN_STREET_SUFFIX})(?!\\p{L})`,
);

const NUMBERED_STREET = [
  `(?:${STREET_PREFIX})[ .].*\\d.*`,
  `\\d+\\p{L}? (?:\\S+ ){0,3}(?:${STREET_PREFIX}|${STREET_SUFFIX})(?!\\p{L}).*`,
  `[\\p{L}-]+ ?(?:${GERMAN_STREET_SUFFIX})\\.? ?\\d.*`,
].join('|');

export const NUMBERED_STREET_PATTERN = createPattern(`^(?:${NUMBERED_STREET})$`);

/** Captures the name and the rest of `Marta Díaz 48 Alder Street`, which no comma separates. */
export const NAME_BEFORE_STREET_PATTERN = createPattern(`^(\\D+? \\D+?) (${NUMBERED_STREET})$`);

export const HOUSE_NUMBER_PATTERN =
  /^(?:(?:n[º°o.]* ?|#)?\d{1,4}(?: ?[º°ª./]+)?(?: ?(?:[a-z]|bis|ter|\d[ºª]))?|s\/n)(?: - .*)?$/i;

/** Matches a line that locates a flat in its building, or gives a phone number. */
export const DETAIL_LINE_PATTERN =
  /^(?:(?:apt|apto|ap|apartment|apartamento|appartement|appt|flat|unit|suite|floor|piso|bloco|bât|étage|interno|int|scala|whg|p\.?o\.? box|tel|phone)\b|[#+])/i;

export const INTRODUCTION_PATTERN = createPattern(
  `^(?:${[
    '(?:please )?(?:send|ship|deliver|post)(?: it| them)? to',
    "(?:my |the )?(?:new )?(?:name|address)(?: is|['’]s)|it['’]?s(?: for)?|i['’]m|i am",
    '(?:env[ií]a|m[aá]nda)(?:lo|melo|r|rlo)? (?:a|para|pra)|me llamo|soy|(?:mi|la) (?:nombre|direcci[oó]n) es|a nombre de',
    "(?:envoye|livre)[rz] [àa]|je m['’]appelle|mon (?:nom|adresse) est|c['’]est(?: pour)?|au nom de",
    '(?:bitte )?(?:schicken |liefern )?an(?! de[mnr] )|ich hei(?:ß|ss)e|meine? (?:name|adresse) (?:ist|lautet)',
    '(?:spedisci|spedire|spedite|invia) a|mi chiamo|il mio (?:nome|indirizzo) [èe]',
    '(?:o )?meu (?:nome|endere[çc]o) [ée]|me chamo|entregar (?:para|em|na)',
  ].join('|')})[: ]+`,
);

/** `Via delle Grazie` is a street. */
export const TRAILING_COURTESY_PATTERN =
  / (?:thanks|thank you|thx|cheers|please|pls|gracias|por favor|merci|svp|danke|bitte|(?<!le )grazie|obrigad[oa]|obg)$/i;

/** Matches the `Name:` of a message that is written like a form. */
export const FIELD_LABEL_PATTERN = /^(?!tel|phone|ap|flat|unit)\p{L}[\p{L} ]{1,24}: */iu;

const POSTCODE_PATTERN = new RegExp(
  `(?<![\\p{L}\\d#-])(?:${[
    '[A-Za-z]{1,2}\\d[A-Za-z\\d]? ?\\d[A-Za-z]{2}', // United Kingdom
    '[A-Za-z]\\d[A-Za-z] ?\\d[A-Za-z]\\d', // Canada
    '[A-Z]\\d[\\dW] ?[A-Z][A-Z\\d]{3}', // Ireland
    '[A-Z]\\d{4}[A-Z]{3}', // Argentina
    '\\d{4} ?[A-Z]{2}|\\d{4}(?!st|nd|rd|th)[a-z]{2}', // Netherlands
    '\\d{2}\\.\\d{3}-\\d{3}', // Brazil, with a dot
    '\\d{2}-\\d{3}|\\d{3}-\\d{4}|\\d{3} \\d{2}', // Poland, Japan, Sweden
    '(?:[A-Z]{1,2}-)?\\d{4,7}(?:-\\d{3,4})?|\\d{8}',
  ].join('|')})(?![\\p{L}\\d-])`,
  'gu',
);

export function findLastPostcode(text: string): string | undefined {
  return text.match(POSTCODE_PATTERN)?.at(-1);
}
