import type { Address } from '@shop/core/api/orders';
import { addressInputSchema } from '@shop/core/api/orderUpdates';
import { formatAddressLines } from '@shop/core/orders/formatAddress';
import { z } from 'zod';

/** The postcode is edited as part of `lines`, where customers write it. */
export interface AddressFormValues {
  address: { name: string; lines: string; country: string };
}

export interface AddressFields {
  address: Address | null;
}

function splitLines(text: string): string[] {
  return text.split('\n').filter((line) => line.trim() !== '');
}

export function getAddressFormValues(address: Address | null): AddressFormValues {
  const lines = address ? formatAddressLines({ ...address, country: '' }) : [];
  return {
    address: {
      name: address?.name ?? '',
      lines: lines.join('\n'),
      country: address?.country ?? '',
    },
  };
}

/** Keeps `postcode` only while the lines contain it, so that a label never shows a stale one. */
export function createAddressFormSchema(
  postcode: string,
): z.ZodType<AddressFields, AddressFormValues> {
  const addressSchema = addressInputSchema
    .omit({ postcode: true })
    .extend({ lines: z.string().transform(splitLines).pipe(addressInputSchema.shape.lines) })
    .transform((address) => {
      const hasPostcode = address.lines.join('\n').toUpperCase().includes(postcode.toUpperCase());
      return { ...address, postcode: hasPostcode ? postcode : '' };
    });
  return z.object({ address: addressSchema });
}
