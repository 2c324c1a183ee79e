import { profileFieldsSchema, type ShopProfile } from '@shop/core/api/profile';
import { isCurrencyCode } from '@shop/core/money/currencies';
import { pick } from 'es-toolkit/object';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { useRecordForm, type RecordForm } from '../../forms/useRecordForm.ts';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';

const shopDetailsSchema = profileFieldsSchema
  .pick({ photoId: true, name: true, about: true, username: true, currency: true, timeZone: true })
  .extend({
    orderExpiryHours: z.string().transform(Number).pipe(profileFieldsSchema.shape.orderExpiryHours),
  });
type ShopDetailsValues = z.input<typeof shopDetailsSchema>;
type ShopDetails = z.output<typeof shopDetailsSchema>;

export type ShopDetailsController = RecordForm<ShopDetailsValues, ShopDetails>;

export function useShopDetailsForm(profile: ShopProfile): ShopDetailsController {
  const { deviceInfo } = usePlatformServices();
  const controller = useRecordForm<ShopDetailsValues, ShopDetails, ShopProfile>({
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

  // At first set-up, the phone suggests the currency and the time zone.
  const [isFirstSetup] = useState(profile.name === '' && !profile.isCurrencyLocked);
  const { setValue } = controller.form;
  useEffect(() => {
    if (!isFirstSetup) return;
    setValue('timeZone', deviceInfo.timeZone, { shouldDirty: true });
    if (deviceInfo.currency && isCurrencyCode(deviceInfo.currency)) {
      setValue('currency', deviceInfo.currency, { shouldDirty: true });
    }
  }, [isFirstSetup, deviceInfo, setValue]);

  return controller;
}
