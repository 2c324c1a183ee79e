import { pairingPayloadSchema, type PairingPayload } from '@shop/core/api/pairing';

/**
 * Returns null unless `text` holds a payload. It accepts what copying adds to one: surrounding
 * text, line breaks and curly quotes.
 */
export function parsePairingPayload(text: string): PairingPayload | null {
  const normalizedText = text.replace(/\s/g, '').replace(/[“”]/g, '"');
  const json = /{.*}/.exec(normalizedText)?.[0] ?? '';
  try {
    return pairingPayloadSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
