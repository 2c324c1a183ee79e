export type InboxSegmentName = 'chats';
