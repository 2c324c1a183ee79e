import { z } from 'zod';

interface OptionFormat {
  /** Stands for the value in `--help`. */
  placeholder: string;
  parseText: (text: string) => unknown;
}

/** Returns invalid JSON as text, so that the field's schema reports it under the field's name. */
function parseJsonValue(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

/** `15.00` stays text and is refused, because as a number it would be a price of 15 minor units. */
function parseInteger(text: string): unknown {
  return /^-?\d+$/.test(text) ? Number(text) : text;
}

/** Derives from a field's schema how its value is written on the command line. */
export function getOptionFormat(schema: z.core.$ZodType): OptionFormat {
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNonOptional) {
    return getOptionFormat(schema.unwrap());
  }
  if (schema instanceof z.ZodNullable) {
    const { placeholder, parseText } = getOptionFormat(schema.unwrap());
    return {
      placeholder: `${placeholder}|null`,
      parseText: (text) => (text === 'null' ? null : parseText(text)),
    };
  }
  if (schema instanceof z.ZodArray) {
    return schema.element instanceof z.ZodUUID
      ? { placeholder: 'id,id', parseText: (text) => text.split(/[\s,]+/).filter(Boolean) }
      : { placeholder: 'json', parseText: parseJsonValue };
  }
  if (schema instanceof z.ZodBoolean) {
    return { placeholder: 'true|false', parseText: parseJsonValue };
  }
  if (schema instanceof z.ZodNumber) return { placeholder: 'integer', parseText: parseInteger };
  const placeholder = schema instanceof z.ZodEnum ? schema.options.join('|') : 'text';
  return { placeholder, parseText: String };
}
