import { useServerStatusQuery } from '../server/queries.ts';
import { useProfileQuery } from './queries.ts';

/** Returns the link that opens a chat with the shop: by username, or else by phone number. */
export function useShopChatLink(): string | null {
  const usernameLink = useProfileQuery().data?.messengerProfile.link;
  const phoneNumber = useServerStatusQuery().data?.messenger.phoneNumber;
  return usernameLink ?? (phoneNumber ? `https://signal.me/#p/${phoneNumber}` : null);
}
