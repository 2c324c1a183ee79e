import type { CheckSubmission } from '../../api/approvals.ts';

export type CheckTemplateName =
  'age18' | 'age21' | 'terms' | 'externalUse' | 'medicalLicence' | 'tradeLicence' | 'identity';

/** What a customer reads and replies during the checks of an order. */
export interface CheckMessages {
  /** Starting points for the owner's own message. */
  templates: Record<CheckTemplateName, string>;
  /** The only whole messages that pass an age or agreement check. */
  affirmativeReplies: string[];
  negativeReplies: string[];
  /** Replies that report an ID verification as finished. The instruction names the first. */
  finishedReplies: [string, ...string[]];
  yesOrNoInstruction: string;
  licenceInstruction: string;
  licenceNameRequest: string;
  licenceNumberRequest: string;
  unclearReply: string;
  approved: Record<CheckSubmission['type'], string>;
  formatIntroduction(orderNumber: string): string;
  formatIdLinkInstruction(finishedReply: string): string;
  formatInReview(orderNumber: string): string;
  formatDeclineReason(reason: string): string;
}
