import type { Language } from '@shop/core/messages/languages';

const MAX_CACHE_SIZE = 600;

/** Caches the results of `compute` for about one long message, so that the memory stays bounded. */
export function memoizeByText<Result>(
  compute: (text: string, language: Language) => Result,
): (text: string, language: Language) => Result {
  const resultByKey = new Map<string, Result>();
  return (text, language) => {
    const key = `${language} ${text}`;
    const cachedResult = resultByKey.get(key);
    if (cachedResult !== undefined) return cachedResult;
    if (resultByKey.size >= MAX_CACHE_SIZE) resultByKey.clear();
    const result = compute(text, language);
    resultByKey.set(key, result);
    return result;
  };
}
