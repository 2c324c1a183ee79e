export interface JsonLimits {
  maxDepth: number;
  /** The items of all arrays together. Each value of JSON Lines counts as one. */
  maxItemCount: number;
  /** The fields of all objects together. */
  maxFieldCount: number;
}

/**
 * Checks the structure of JSON without parsing it. A size limit alone does not bound memory,
 * because three bytes of JSON can become an object.
 */
export function isWithinJsonLimits(json: string, limits: JsonLimits): boolean {
  const openBrackets: string[] = [];
  let itemCount = 0;
  let fieldCount = 0;
  let isInString = false;
  for (let index = 0; index < json.length; index++) {
    const character = json[index];
    if (character === '\\') index++;
    else if (character === '"') isInString = !isInString;
    else if (isInString) continue;
    else if (character === '[' || character === '{') openBrackets.push(character);
    else if (character === ']' || character === '}') openBrackets.pop();
    else if (character === ':') fieldCount++;
    else if (character === ',' && openBrackets.at(-1) === '[') itemCount++;
    else if (character === '\n' && openBrackets.length === 0) itemCount++;

    if (openBrackets.length > limits.maxDepth) return false;
    if (itemCount > limits.maxItemCount || fieldCount > limits.maxFieldCount) return false;
  }
  return true;
}
