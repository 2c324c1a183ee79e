import { startOpenShop } from '../../test/startTestShop.ts';
import type { Scene } from '../Scene.ts';

async function startShopWithTakenUsername() {
  const shop = await startOpenShop();
  const { version } = await shop.client.getProfile();
  await shop.client.updateProfile({ version, username: 'taken_shop.01', access: 'invite' });
  return shop;
}

async function openProfile(app, ...buttonNames) {
  await app.openTab('Shop');
  for (const name of [/Open to all|Invite only/, ...buttonNames]) await app.pressButton(name);
}

function createScene(name: string, buttonNames, expectedText, startShop?): Scene {
  return {
    name,
    startShop,
    async showState(app) {
      await openProfile(app, ...buttonNames);
      await app.waitForText(expectedText);
    },
  };
}

export const scenes: Scene[] = [
  createScene('profile', [], 'Who can order'),
  createScene('profile-username-taken', [], 'is taken', startShopWithTakenUsername),
  createScene('profile-access', [/Who can order/], 'Invited people only'),
  createScene('profile-details', ['Edit'], 'Signal username'),
  createScene('profile-replies', [/Automatic replies/], 'Reply language'),
  createScene('profile-qr-code', [/Share your QR code/], 'Share link'),
  createScene(
    'profile-qr-code-missing',
    [/Share your QR code/],
    'Choose a username',
    startShopWithTakenUsername,
  ),
  createScene('invites', [/^Invites/], 'Riverside Clinic'),
  createScene('invites-empty', [/^Invites/], 'No invites yet', startShopWithTakenUsername),
  createScene('invite-new', [/^Invites/, 'Add invite'], 'Who is it for?'),
  createScene('invite', [/^Invites/, /Riverside Clinic/], 'Share invite'),
  createScene('invite-revoke', [/^Invites/, /Riverside Clinic/, 'Revoke invite'], 'Keep invite'),
  {
    name: 'profile-time-zone',
    async showState(app) {
      await openProfile(app, 'Edit', /^Time zone/);
      await app.fillField('Search', 'europe l');
      await app.waitForText('Europe/Lisbon');
    },
  },
];
