import { Resvg } from '@resvg/resvg-js';
import { createInvite, redeemInviteCode } from '../../src/access/invites.ts';
import { customers } from '../../src/db/schema/customers.ts';
import type { ShopContext } from '../../src/db/ShopContext.ts';
import { storeFile } from '../../src/files/storedFiles.ts';
import { getProfile, saveProfile } from '../../src/profile/profile.ts';

const USED_INVITE_COUNT = 3;
const UNUSED_INVITE_LABELS = ['Riverside Clinic', 'Noor from the market'];

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="320" height="320">
  <rect width="100" height="100" fill="#0C3B30"/>
  <path d="M35 65C24 42 45 28 71 29C72 55 58 76 35 65ZM28 72L54 46" fill="none" stroke="#7BE8C2"
    stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;

/** Call it after the orders, whose customers hold the used invites. */
export function seedDemoProfile(context: ShopContext): void {
  const logo = new Resvg(LOGO_SVG, { font: { loadSystemFonts: false } }).render().asPng();
  saveProfile(context, {
    version: getProfile(context).version,
    photoId: storeFile(context, logo, 'photo').id,
    about: 'Small-batch oils, balms and teas from our farm in Oregon.',
    username: 'fernfield.42',
  });
  for (const customer of context.database.select().from(customers).limit(USED_INVITE_COUNT).all()) {
    const { code } = createInvite(context, { label: customer.displayName });
    redeemInviteCode(context, customer.id, code);
  }
  for (const label of UNUSED_INVITE_LABELS) createInvite(context, { label });
}
