import { profileFieldsSchema, type ShopProfile } from '@shop/core/api/profile';
import { pick } from 'es-toolkit/object';
import { z } from 'zod';
import { useRecordForm, type RecordForm } from '../../forms/useRecordForm.ts';

const shopDetailsSchema = profileFieldsSchema
  .pick({ photoId: true, name: true, about: true, username: true, currency: true, timeZone: true })
  .extend({
    orderExpiryHours: z.string().transform(Number).pipe(profileFieldsSchema.shape.orderExpiryHours),
  });
type ShopDetailsValues = z.input<typeof shopDetailsSchema>;
type ShopDetails = z.output<typeof shopDetailsSchema>;

export type ShopDetailsController = RecordForm<ShopDetailsValues, ShopDetails>;

export function useShopDetailsForm(profile: ShopProfile): ShopDetailsController {
  return useRecordForm<ShopDetailsValues, ShopDetails, ShopProfile>({
    record: profile,
    schema: shopDetailsSchema,
    getValues(record) {
      const fields = pick(record ?? profile, shopDetailsSchema.keyof().options);
      return { ...fields, orderExpiryHours: String(fields.orderExpiryHours) };
    },
    fetchRecord: (client) => client.getProfile(),
    updateRecord: (client, update) => client.updateProfile(update),
    successMessage: 'Shop details saved',
  });
}
