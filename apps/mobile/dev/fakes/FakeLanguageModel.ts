import type { CheckType } from '@shop/core/api/checks';
import { splitWords } from '@shop/core/text/normalizeText';
import type {
  JsonGenerationRequest,
  OnDeviceLanguageModel,
} from '../../src/platform/onDeviceAi.ts';

const MIN_PRODUCT_WORD_LENGTH = 4;

const KEYWORDS_BY_TYPE: [CheckType, RegExp][] = [
  ['id_link', /\b(id|identity|passport)\b/i],
  ['licence', /licen[cs]|\bnpi\b/i],
  ['age', /\b(age|adults?|older|16|18|21)\b/i],
  ['agreement', /agree|accept|terms/i],
];

function findProductNumbers(sentence: string, productList: string): number[] {
  const sentenceWords = splitWords(sentence);
  const isMentioned = (word: string): boolean =>
    word.length >= MIN_PRODUCT_WORD_LENGTH && sentenceWords.some((other) => other.startsWith(word));
  return [...productList.matchAll(/^(\d+)\. (.*)$/gm)]
    .filter(([, , name = '']) => splitWords(name).some(isMentioned))
    .map(([, number]) => Number(number));
}

function draftSentence(sentence: string, productList: string): object[] {
  const [type] = KEYWORDS_BY_TYPE.find(([, pattern]) => pattern.test(sentence)) ?? [];
  if (!type) return [];
  const productNumbers = findProductNumbers(sentence, productList);
  const minimumAge = /\b\d\d\b/.exec(sentence)?.[0] ?? '18';
  return [
    {
      type,
      // The app fills an empty message from the type's template.
      message: type === 'age' ? `Are you ${minimumAge} or older?` : '',
      providerUrl: /https:\S*[^\s.]/.exec(sentence)?.[0] ?? '',
      scope: productNumbers.length > 0 ? 'products' : 'shop',
      productNumbers,
      categories: [],
    },
  ];
}

/** Stands in for the on-device model: it drafts a check for each English sentence with a keyword. */
export class FakeLanguageModel implements OnDeviceLanguageModel {
  isAvailable(): boolean {
    return true;
  }

  generateJson({ prompt }: JsonGenerationRequest): Promise<string> {
    const [productList = '', rules = ''] = prompt.split('\nRules:\n');
    const checks = rules
      .split(/\.\s|\n/)
      .flatMap((sentence) => draftSentence(sentence, productList));
    return Promise.resolve(JSON.stringify({ checks }));
  }
}
