import { startUnregisteredShop } from '../../test/signalShops.ts';
import { startOpenShop } from '../../test/startTestShop.ts';
import { createQueryStateScenes } from '../createQueryStateScenes.ts';
import type { Scene } from '../Scene.ts';
import { openFromShopTab, pressButtons } from '../sceneSteps.ts';

const PROFILE_ROW = / · (Open to all|Invite only)/;
const PROFILE_REQUEST = /^GET \/profile$/;
const LONG_NAME = 'Featherstonehaugh-Cholmondeley Botanical Distillery and Sons';

async function startShopWithProfile(fields: object) {
  const shop = await startOpenShop();
  const { version } = await shop.client.getProfile();
  await shop.client.updateProfile({ version, ...fields });
  return shop;
}

function startShopWithTakenUsername() {
  return startShopWithProfile({ username: 'taken_shop.01', access: 'invite' });
}

async function startShopWithLongProfile() {
  const shop = await startShopWithProfile({
    name: LONG_NAME,
    about:
      'Essential oils, hydrosols and tinctures, distilled by hand in small batches from plants that we grow on our own hillside in Cumbria.',
    username: 'featherstonehaugh_cholmondeley',
    timeZone: 'America/North_Dakota/New_Salem',
    access: 'invite',
  });
  await shop.client.createInvite({
    label: 'Dr Maximiliana Featherstonehaugh, Riverside Family Practice',
  });
  return shop;
}

function openFromProfile(buttonNames, expectedText) {
  return openFromShopTab([PROFILE_ROW, ...buttonNames], expectedText);
}

async function editShopName(app, shop) {
  await openFromProfile(['Edit'], 'Signal username')(app, shop);
  await app.fillField('Shop name', 'Fern & Meadow');
}

export const scenes: Scene[] = [
  { name: 'profile', showState: openFromProfile([], 'Who can order') },
  ...createQueryStateScenes({ name: 'profile', buttonNames: [], request: PROFILE_REQUEST }),
  {
    name: 'profile-long-content',
    startShop: startShopWithLongProfile,
    showState: openFromProfile([], 'Who can order'),
  },
  {
    name: 'profile-username-taken',
    startShop: startShopWithTakenUsername,
    showState: openFromProfile([], 'is taken'),
  },
  {
    name: 'profile-username',
    startShop: startShopWithTakenUsername,
    showState: openFromProfile(['Change'], 'Save username'),
  },
  { name: 'profile-access', showState: openFromProfile([/Who can order/], 'Invited people only') },
  { name: 'profile-details', showState: openFromProfile(['Edit'], 'Signal username') },
  {
    name: 'profile-details-errors',
    async showState(app, shop) {
      await openFromProfile(['Edit'], 'Signal username')(app, shop);
      await app.fillField('Shop name', '');
      await app.fillField('Signal username', 'my shop');
      await app.pressButton('Save');
      await app.waitForText('Add your shop’s name');
    },
  },
  {
    name: 'profile-details-saving',
    async showState(app, shop) {
      await editShopName(app, shop);
      await app.interceptRequests(/^POST/, 'pending');
      await app.pressButton('Save');
    },
  },
  {
    name: 'profile-details-conflict',
    isTransient: true,
    // A function of its own gives the scene a shop that it may change.
    startShop: () => startOpenShop(),
    async showState(app, shop) {
      await editShopName(app, shop);
      const { version } = await shop.client.getProfile();
      await shop.client.updateProfile({ version, name: `Stall ${version}` });
      await app.pressButton('Save');
      await app.waitForText('Save again to keep yours');
    },
  },
  {
    name: 'profile-time-zone',
    async showState(app, shop) {
      await openFromProfile(['Edit', /^Time zone/], 'Time zone')(app, shop);
      await app.fillField('Search', 'america new');
      await app.waitForText('America/New York');
    },
  },
  { name: 'profile-replies', showState: openFromProfile([/Automatic replies/], 'Reply language') },
  { name: 'profile-qr-code', showState: openFromProfile([/Share your QR code/], 'Share link') },
  ...createQueryStateScenes({
    name: 'profile-qr-code',
    tabName: 'Home',
    buttonNames: ['Share your shop'],
    request: PROFILE_REQUEST,
  }),
  {
    name: 'profile-qr-code-long-content',
    startShop: startShopWithLongProfile,
    showState: openFromProfile([/Share your QR code/], 'Share link'),
  },
  {
    name: 'profile-qr-code-missing',
    startShop: startShopWithTakenUsername,
    showState: openFromProfile([/Share your QR code/], 'Choose a username'),
  },
  {
    name: 'profile-qr-code-not-connected',
    startShop: startUnregisteredShop,
    showState: pressButtons(['Share your shop'], 'Connect Signal first'),
  },
  { name: 'invites', showState: openFromProfile([/^Invites/], 'Riverside Clinic') },
  ...createQueryStateScenes({
    name: 'invites',
    buttonNames: [PROFILE_ROW, /^Invites/],
    request: /^GET \/invites$/,
  }),
  {
    name: 'invites-long-content',
    startShop: startShopWithLongProfile,
    showState: openFromProfile([/^Invites/], 'Not used'),
  },
  {
    name: 'invites-empty',
    startShop: startShopWithTakenUsername,
    showState: openFromProfile([/^Invites/], 'No invites yet'),
  },
  { name: 'invite-new', showState: openFromProfile([/^Invites/, 'Add invite'], 'Who is it for?') },
  { name: 'invite', showState: openFromProfile([/^Invites/, /Riverside Clinic/], 'Share invite') },
  {
    name: 'invite-revoke',
    showState: openFromProfile([/^Invites/, /Riverside Clinic/, 'Revoke invite'], 'Keep invite'),
  },
];
