import type { Language } from '@shop/core/messages/languages';
import { normalizeText } from '@shop/core/text/normalizeText';
import { once } from 'es-toolkit/function';
import type { LocaleData } from 'i18n-iso-countries';
import de from 'i18n-iso-countries/langs/de.json' with { type: 'json' };
import en from 'i18n-iso-countries/langs/en.json' with { type: 'json' };
import es from 'i18n-iso-countries/langs/es.json' with { type: 'json' };
import fr from 'i18n-iso-countries/langs/fr.json' with { type: 'json' };
import it from 'i18n-iso-countries/langs/it.json' with { type: 'json' };
import pt from 'i18n-iso-countries/langs/pt.json' with { type: 'json' };

// The package's entry point would load all of its 78 locales.
const LOCALE_BY_LANGUAGE: Record<Language, LocaleData> = { de, en, es, fr, it, 'pt-BR': pt };

const INFORMAL_NAMES = [
  'England',
  'Scotland',
  'Wales',
  'Northern Ireland',
  'GB',
  'Holland',
  'Nederland',
  'België',
  'EEUU',
  'EUA',
  'États-Unis',
  'Stati Uniti',
  'Inglaterra',
  'Angleterre',
  'Polska',
  'Sverige',
  'Danmark',
  'Norge',
  'Suomi',
];

// In an address these are more often an American state or town, so the customer is asked.
const AMBIGUOUS_NAMES = ['georgia', 'jordan', 'lebanon', 'granada'];

const MAX_NAME_WORD_COUNT = 4;

function createLookupKey(name: string): string {
  return normalizeText(name).replaceAll(' ', '');
}

const getCountryKeys = once(() => {
  const names = Object.values(LOCALE_BY_LANGUAGE).flatMap(({ countries }) =>
    Object.values(countries).flat(),
  );
  return new Set(
    [...names, ...INFORMAL_NAMES]
      .map(createLookupKey)
      .filter((key) => !AMBIGUOUS_NAMES.includes(key)),
  );
});

/** Splits `28013 Madrid España` before its country. Returns null when `text` ends with none. */
export function splitTrailingCountry(text: string): { remainder: string; country: string } | null {
  const words = text.split(' ');
  for (let index = Math.max(0, words.length - MAX_NAME_WORD_COUNT); index < words.length; index++) {
    const country = words.slice(index).join(' ');
    const remainder = words.slice(0, index).join(' ');
    const isPartOfLongerName = /\b(?:new|nuevo|de|do)$/i.test(remainder);
    if (
      /^\p{L}/u.test(country) &&
      getCountryKeys().has(createLookupKey(country)) &&
      !isPartOfLongerName
    ) {
      return { remainder, country };
    }
  }
  return null;
}
