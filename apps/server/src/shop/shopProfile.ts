import type { ShopProfile, UpdateProfileInput } from '@shop/core/api/profile';
import { listInvites } from '../access/invites.ts';
import { redenominatePrices } from '../catalogue/redenominatePrices.ts';
import { runInTransaction } from '../db/Database.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { hasAnyOrder } from '../orders/orderRows.ts';
import { getProfile, saveProfile } from '../profile/profile.ts';
import { getMessengerProfile } from '../profile/syncedProfile.ts';
import { DomainError } from '../runtime/errors.ts';

export function getShopProfile(context: ShopContext): ShopProfile {
  return {
    ...getProfile(context),
    isCurrencyLocked: hasAnyOrder(context),
    invites: listInvites(context).filter((invite) => !invite.isRevoked),
    messengerProfile: getMessengerProfile(context),
  };
}

export function updateShopProfile(context: ShopContext, input: UpdateProfileInput): ShopProfile {
  return runInTransaction(context.database, () => {
    const { currency, isCurrencyLocked } = getShopProfile(context);
    saveProfile(context, input);
    if (input.currency !== undefined && input.currency !== currency) {
      if (isCurrencyLocked) {
        throw new DomainError(
          'currency_locked',
          `Currency cannot change after the first order: from=${currency}, to=${input.currency}`,
        );
      }
      redenominatePrices(context, currency, input.currency);
    }
    return getShopProfile(context);
  });
}
