import { startTestShop } from '../../test/startTestShop.ts';
import { createQueryStateScenes } from '../createQueryStateScenes.ts';
import type { Scene } from '../Scene.ts';
import { startLongContentShop } from '../startLongContentShop.ts';

async function openChats(app) {
  await app.openTab('Inbox');
  await app.openTab(/^Chats/);
}

async function openConversation(app, rowPattern, expectedText: string | RegExp = /^Assistant ·/) {
  await openChats(app);
  await app.pressFirstRow(rowPattern);
  await app.waitForText(expectedText);
}

async function interceptUndeliveredReply(app, { client }) {
  const [conversation] = (await client.listConversations()).items;
  const { items } = await client.listMessages(conversation.id);
  const reply = {
    ...items[0],
    author: 'owner',
    text: 'Of course. What should the card say?',
    boldRanges: [],
    status: 'undelivered',
    failureCode: 'rate_limited',
  };
  await app.interceptRequests(/^GET \/conversations\/.*\/messages$/, {
    status: 200,
    body: { items: [reply, ...items], nextCursor: null },
  });
}

/** Returns a `preparePage` that merges `changes` into the first conversation. */
function overrideConversation(changes) {
  return async (app, { client }) => {
    const [conversation] = (await client.listConversations()).items;
    const body = { ...conversation, isEscalated: false, ...changes };
    await app.interceptRequests(/^GET \/conversations\/[^/]+$/, { status: 200, body });
  };
}

export const scenes: Scene[] = [
  {
    name: 'chats',
    async showState(app) {
      await openChats(app);
      await app.waitForText('Needs a reply');
    },
  },
  {
    name: 'chats-empty',
    startShop: startTestShop,
    async showState(app) {
      await openChats(app);
      await app.waitForText('No chats yet');
    },
  },
  { name: 'chat-escalated', showState: (app) => openConversation(app, /My friend has/) },
  {
    name: 'chat-undelivered',
    preparePage: interceptUndeliveredReply,
    showState: (app) => openConversation(app, /gift wrap two/, 'Signal is limiting'),
  },
  {
    name: 'chat-confirm-identity',
    async showState(app) {
      await openConversation(app, /New safety number/);
      await app.pressButton('Review');
      await app.waitForText('Is this still');
    },
  },
  {
    name: 'chat-paused',
    preparePage: overrideConversation({ isAssistantPaused: true }),
    async showState(app) {
      await openConversation(app, /gift wrap two/);
      await app.fillField('Your reply', 'Of course. What should the card say?');
    },
  },
  {
    name: 'chat-blocked',
    preparePage: overrideConversation({ isBlocked: true }),
    showState: (app) => openConversation(app, /gift wrap two/),
  },
  {
    name: 'chat-erased',
    preparePage: overrideConversation({ isErased: true, customerName: 'Anonymous' }),
    showState: (app) => openConversation(app, /gift wrap two/, 'This chat was erased'),
  },
  {
    name: 'chat-history',
    startShop: startLongContentShop,
    async showState(app) {
      await openConversation(app, /Maximiliana/);
      await app.page.getByTestId('transcript').evaluate((list) => list.scrollBy(0, 600));
      await app.page.getByLabel('Go to latest message').waitFor();
    },
  },
  {
    name: 'chat-offline',
    async showState(app) {
      await openConversation(app, /gift wrap two/);
      await app.interceptRequests(/./, 'timeout');
      await app.waitForText('Shop server not reachable');
    },
  },
  ...createQueryStateScenes({
    name: 'chat',
    tabName: 'Home',
    buttonNames: [/^\d+ Chats/, /gift wrap two/],
    request: /\/messages$/,
  }),
  {
    name: 'chat-long-content',
    startShop: startLongContentShop,
    showState: (app) => openConversation(app, /Maximiliana/),
  },
  {
    name: 'chat-retention',
    async showState(app) {
      await app.openTab('Shop');
      await app.pressButton('Settings');
      await app.pressButton(/Keep messages for/);
      await app.openTab('30 days');
      await app.waitForText('older than 30 days');
    },
  },
  ...createQueryStateScenes({
    name: 'chats',
    tabName: 'Home',
    buttonNames: [/^\d+ Chats/],
    request: /^GET \/conversations$/,
  }),
];
