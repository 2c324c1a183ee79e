import { z } from 'zod';
import { createLineSchema, timestampSchema } from './common.ts';

/** A DNS name, an IPv4 address, or an IPv6 address without brackets. */
export const hostSchema = z.string().regex(/^[A-Za-z0-9._:-]{1,253}$/);

export const serverAddressSchema = z.object({
  host: hostSchema,
  port: z.int().min(1).max(65_535),
  /** Lowercase hex SHA-256 of the certificate's DER bytes. */
  certFingerprint: z.string().regex(/^[0-9a-f]{64}$/),
});
export type ServerAddress = z.infer<typeof serverAddressSchema>;

const pairingCodeSchema = z.string().min(1).max(128);

export const pairingPayloadSchema = serverAddressSchema.extend({ code: pairingCodeSchema });
export type PairingPayload = z.infer<typeof pairingPayloadSchema>;

export const pairRequestSchema = z.strictObject({
  code: pairingCodeSchema,
  deviceName: createLineSchema(80).min(1),
});
export type PairRequest = z.infer<typeof pairRequestSchema>;

export const pairResponseSchema = z.object({ deviceToken: z.string() });
export type PairResponse = z.infer<typeof pairResponseSchema>;

export const healthSchema = z.object({ status: z.literal('ok') });
export type Health = z.infer<typeof healthSchema>;

export const serverNameSchema = z.object({
  /** The computer's `.local` name, or null when the server is not on the local network. */
  localHostName: hostSchema.nullable(),
});
export type ServerName = z.infer<typeof serverNameSchema>;

export const deviceSchema = z.object({
  id: z.string(),
  name: z.string(),
  pairedAt: timestampSchema,
  lastSeenAt: timestampSchema,
  /** True for the device that has sent the request. */
  isCurrent: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;
