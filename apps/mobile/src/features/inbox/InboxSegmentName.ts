export type InboxSegmentName = 'customer' | 'chats';
