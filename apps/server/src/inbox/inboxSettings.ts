import type { InboxSettings } from '@shop/core/api/conversations';
import { inboxSettings } from '../db/schema/inbox.ts';
import type { ShopContext } from '../db/ShopContext.ts';

const DEFAULT_RETENTION_DAYS = 90;

export function getInboxSettings({ database }: ShopContext): InboxSettings {
  const row = database.select().from(inboxSettings).get();
  return { transcriptRetentionDays: row?.transcriptRetentionDays ?? DEFAULT_RETENTION_DAYS };
}

export function updateInboxSettings(context: ShopContext, settings: InboxSettings): InboxSettings {
  context.database
    .insert(inboxSettings)
    .values({ id: 1, ...settings })
    .onConflictDoUpdate({ target: inboxSettings.id, set: settings })
    .run();
  return getInboxSettings(context);
}
