export type InboxSegmentName = 'customer' | 'agent' | 'chats';
