import { MAX_IMPORT_ROW_COUNT } from '@shop/core/import/limits';
import { isWithinJsonLimits, type JsonLimits } from '@shop/core/text/isWithinJsonLimits';
import { DomainError } from '../runtime/errors.ts';
import type { HttpApp } from '../runtime/HttpApp.ts';

// The largest valid body is an import, whose rows have up to seven fields.
const MAX_ITEM_COUNT = MAX_IMPORT_ROW_COUNT + 1_000;
export const JSON_BODY_LIMITS: JsonLimits = {
  maxDepth: 32,
  maxItemCount: MAX_ITEM_COUNT,
  maxFieldCount: 7 * MAX_ITEM_COUNT,
};

/** Refuses a body past `JSON_BODY_LIMITS` before it is parsed and validated. */
export function registerJsonParser(app: HttpApp): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, json, done) => {
      // Many clients send this content type on every request, also on one without a body.
      if (json === '') return done(null, undefined);
      if (isWithinJsonLimits(json, JSON_BODY_LIMITS)) return void parseJson(request, json, done);
      const limits = JSON.stringify(JSON_BODY_LIMITS);
      done(new DomainError('payload_too_large', `JSON body exceeds a limit: limits=${limits}`));
    },
  );
}
