import { randomUUID } from 'node:crypto';
import { isPlainObject } from 'es-toolkit/predicate';
import { SeededRandom } from '../../../dev/demo/SeededRandom.ts';
import { SEED } from '../harness/settings.ts';
import { BAD_TEXTS, BAD_VALUES } from './badValues.ts';

function getResourceName(path: string) {
  return path.split(/[/?]/)[1];
}

/**
 * Generates requests for OpenAPI operations. Most values fit their schema or come from an earlier
 * response, so that the few bad ones get past validation and reach a use case.
 */
export class RequestGenerator {
  private readonly random = new SeededRandom(SEED);
  private readonly valuesByFieldName = new Map<string, Set<unknown>>();
  private readonly recordsByResourceName = new Map<string, Map<string, object>>();

  recordResponse(path: string, body) {
    if (!isPlainObject(body)) return;
    const recordById = this.recordsByResourceName.get(getResourceName(path)) ?? new Map();
    this.recordsByResourceName.set(getResourceName(path), recordById);
    for (const record of body.items ?? [body]) {
      recordById.set(record.id, record);
      for (const [name, value] of Object.entries(record)) {
        this.valuesByFieldName.set(
          name,
          (this.valuesByFieldName.get(name) ?? new Set()).add(value),
        );
      }
    }
  }

  generateRequest(pathTemplate: string, { parameters = [], requestBody }) {
    const knownRecords = [
      ...(this.recordsByResourceName.get(getResourceName(pathTemplate))?.values() ?? []),
    ];
    const record = knownRecords.length > 0 ? this.random.pickItem(knownRecords) : {};
    const query = new URLSearchParams();
    let path = pathTemplate;
    for (const { name, schema, required, in: location } of parameters) {
      const value = String(this.generateField(name, schema, record)).toWellFormed();
      if (location === 'path') path = path.replace(`{${name}}`, encodeURIComponent(value));
      else if (location === 'query' && (required || this.isChosen(2))) query.set(name, value);
    }
    const bodySchema = requestBody?.content['application/json']?.schema;
    return { path: `${path}?${query}`, body: bodySchema && this.generateBody(bodySchema, record) };
  }

  /** True once in `period` calls on average. */
  private isChosen(period: number) {
    return this.random.pickInteger(1, period) === 1;
  }

  private generateBody(schema, record) {
    const json = JSON.stringify(this.generateField('', schema, record));
    return this.isChosen(20) ? json.slice(0, this.random.pickInteger(0, json.length)) : json;
  }

  private generateField(name: string, schema, record) {
    if (this.isChosen(12)) return this.random.pickItem(BAD_VALUES);
    if (['id', 'version'].includes(name) && name in record) return record[name];
    const knownValues = [
      ...(this.valuesByFieldName.get(name) ?? []),
      ...(schema.format === 'uuid' ? (this.valuesByFieldName.get('id') ?? []) : []),
    ];
    const isKnownValue = knownValues.length > 0 && this.isChosen(2);
    return isKnownValue ? this.random.pickItem(knownValues) : this.generateValue(schema, record);
  }

  private generateValue(schema, record) {
    const { random } = this;
    const variants = schema.anyOf ?? schema.oneOf;
    if (variants) return this.generateValue(random.pickItem(variants), record);
    if (schema.enum) return random.pickItem(schema.enum);
    switch (schema.type) {
      case 'object':
        return Object.fromEntries(
          Object.entries(schema.properties ?? {})
            .filter(([name]) => schema.required?.includes(name) || this.isChosen(3))
            .map(([name, fieldSchema]) => [name, this.generateField(name, fieldSchema, record)]),
        );
      case 'array':
        // Equal items find a missing check for duplicates.
        return Array(random.pickInteger(0, 2)).fill(
          this.generateField('', schema.items ?? {}, record),
        );
      case 'integer':
      case 'number':
        return random.pickItem([schema.minimum ?? 0, schema.maximum ?? 1e15, 1, 1250]);
      case 'boolean':
        return this.isChosen(2);
      default:
        return schema.format === 'uuid'
          ? randomUUID()
          : random.pickItem(BAD_TEXTS).slice(0, schema.maxLength);
    }
  }
}
