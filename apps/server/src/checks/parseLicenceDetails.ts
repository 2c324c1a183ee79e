import { normalizeText, splitWords } from '@shop/core/text/normalizeText';
import { dropRightWhile, dropWhile, maxBy } from 'es-toolkit/array';
import { isRegisterNumber } from './LicenceRegister.ts';

const REGISTER_NUMBER_PATTERN = /(?<![\p{L}\d-])\d(?:[ .-]?\d){9}(?![ .-]?\d|\p{L})/u;
// Groups that each hold a digit, after an optional state code: `CA A-123 456`.
const OTHER_NUMBER_PATTERN = /(?:\b[A-Z]{2} )?[A-Za-z-]*\d[\w/-]*(?:[ .][A-Za-z-]*\d[\w/-]*)*/g;

// The words around a name in sentences such as `my name is … and my licence number is …`.
const LABEL_WORDS = new Set(
  splitWords(`
    hi hello yes thanks my full name is its im i am and licence license number no npi
    hola me llamo soy mi nombre es y número de licencia
    bonjour je suis m’appelle mon nom est et numéro
    hallo ich bin heiße mein meine ist und Nummer Nr Zulassungsnummer Lizenznummer
    ciao sono chiamo il mio nome è licenza di
    olá sou meu minha licença da
  `),
);

export interface LicenceDetails {
  /** Empty when the text holds none. */
  name: string;
  /** Empty when the text holds none. */
  number: string;
}

export function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

function isLabelWord(word: string): boolean {
  return LABEL_WORDS.has(normalizeText(word));
}

function extractName(text: string): string {
  const words = text.match(/\p{L}[\p{L}\p{M}'’-]*/gu) ?? [];
  return dropRightWhile(dropWhile(words, isLabelWord), isLabelWord).join(' ');
}

/** Splits a reply such as `Dana Reyes, NPI 123 456 7893` into the name and the number. */
export function parseLicenceDetails(replyText: string): LicenceDetails {
  const text = replyText.replace(/\bnpi-?(?=\d)/i, 'NPI ');
  const numberText =
    REGISTER_NUMBER_PATTERN.exec(text)?.[0] ??
    maxBy([...(text.match(OTHER_NUMBER_PATTERN) ?? [])], countDigits);
  if (numberText === undefined) return { name: extractName(text), number: '' };

  const compactNumber = numberText.replace(/[ .-]/g, '');
  return {
    name: text.split(numberText).map(extractName).find(Boolean) ?? '',
    number: isRegisterNumber(compactNumber) ? compactNumber : numberText,
  };
}
