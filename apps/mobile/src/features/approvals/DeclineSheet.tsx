import { declineReasonSchema, MAX_DECLINE_REASON_LENGTH } from '@shop/core/api/approvals';
import type { ReactElement } from 'react';
import { TextPromptSheet } from '../../forms/TextPromptSheet.tsx';
import { useDecideApproval } from './queries.ts';

interface DeclineSheetProps {
  approvalId: string;
  title: string;
  /** Says what declining does, and who reads the reason. */
  message: string;
  onClose: () => void;
}

export function DeclineSheet({ approvalId, ...sheetProps }: DeclineSheetProps): ReactElement {
  const decision = useDecideApproval(approvalId, sheetProps.onClose);
  return (
    <TextPromptSheet
      {...sheetProps}
      field={{
        label: 'Reason',
        lengthLimit: MAX_DECLINE_REASON_LENGTH,
        multiline: true,
        autoFocus: true,
      }}
      schema={declineReasonSchema}
      mutation={{ ...decision, run: (reason) => decision.run({ state: 'declined', reason }) }}
      confirmButton={{ label: 'Decline', variant: 'destructive' }}
      dismissLabel="Keep reviewing"
    />
  );
}
