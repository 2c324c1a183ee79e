import { MAX_IMPORT_ROW_COUNT } from '@shop/core/import/limits';
import { DomainError } from '../runtime/errors.ts';
import type { HttpApp } from '../runtime/HttpApp.ts';

export const MAX_JSON_DEPTH = 32;
// The largest valid body is an import, whose rows have up to seven fields.
export const MAX_JSON_ITEM_COUNT = MAX_IMPORT_ROW_COUNT + 1_000;
export const MAX_JSON_FIELD_COUNT = 7 * MAX_JSON_ITEM_COUNT;

function isWithinJsonLimits(json: string): boolean {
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

    if (openBrackets.length > MAX_JSON_DEPTH) return false;
    if (itemCount > MAX_JSON_ITEM_COUNT || fieldCount > MAX_JSON_FIELD_COUNT) return false;
  }
  return true;
}

/**
 * Checks a body's structure before it is parsed. The size limit alone does not bound memory: a few
 * bytes of JSON become an object, and then a validation issue of about a kilobyte.
 */
export function registerJsonParser(app: HttpApp): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, json, done) => {
      // Many clients send this content type on every request, also on one without a body.
      if (json === '') return done(null, undefined);
      if (isWithinJsonLimits(json)) return void parseJson(request, json, done);
      done(
        new DomainError(
          'payload_too_large',
          `JSON body exceeds a limit: maxDepth=${MAX_JSON_DEPTH}, maxItemCount=${MAX_JSON_ITEM_COUNT}, maxFieldCount=${MAX_JSON_FIELD_COUNT}`,
        ),
      );
    },
  );
}
