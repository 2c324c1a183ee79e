import type { MessagingContext } from '../messaging/Messenger.ts';

/** The union of what the chat's handlers need. */
export type ChatContext = MessagingContext;
