import { randomInt } from 'node:crypto';

// Omits 0, 1, I, L and O, which are confused when typed. Ten characters give 49 bits.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const GROUP_LENGTH = 5;

// Bounds both the lookups and the guesses that one message can cause.
const MAX_CANDIDATE_COUNT = 200;

// The lookahead lets matches overlap, as they do in `hello K7M2P 9QXRT`.
const CODE_PATTERN = /(?<![a-z0-9])(?=(([a-z0-9]{5})[\p{Pd} ]?([a-z0-9]{5}))(?![a-z0-9]))/giu;

interface CodeCandidate {
  /** In the format of `generateMessageCode`. */
  code: string;
  sourceText: string;
}

function generateGroup(): string {
  return Array.from({ length: GROUP_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

/** Generates a code that a person sends to the shop in a message, such as `K7M2P-9QXRT`. */
export function generateMessageCode(): string {
  return `${generateGroup()}-${generateGroup()}`;
}

/** Lists the parts of `text` that have the shape of a code, ignoring case and the hyphen. */
export function listCodeCandidates(text: string): CodeCandidate[] {
  const matches = [...text.matchAll(CODE_PATTERN)].slice(0, MAX_CANDIDATE_COUNT);
  return matches.map(([, sourceText = '', ...groups]) => ({
    code: groups.join('-').toUpperCase(),
    sourceText,
  }));
}
