import type { ShopProfile } from '@shop/core/api/profile';

export const ACCESS_MODE_TEXTS: Record<
  ShopProfile['access'],
  { shortLabel: string; label: string; explanation: string; successMessage: string }
> = {
  open: {
    shortLabel: 'Open to all',
    label: 'Anyone with the username or link',
    explanation: 'Anyone who has your username or link can see your products and order.',
    successMessage: 'Anyone with your link can order',
  },
  invite: {
    shortLabel: 'Invite only',
    label: 'Invited people only',
    explanation: 'Without an invite, people see no products. Earlier customers keep their access.',
    successMessage: 'Your shop is invite only',
  },
};
