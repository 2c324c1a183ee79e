import type { CustomerApproval, LicenceLookup, LicenceSubmission } from '@shop/core/api/approvals';
import { splitWords } from '@shop/core/text/normalizeText';
import { isSubset } from 'es-toolkit/array';
import Check from 'lucide-react-native/icons/check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { getButtonState } from '../../connection/useMutation.ts';
import { Badge, type BadgeProps } from '../../ui/Badge.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { useShowToast } from '../../ui/toast/useShowToast.ts';
import { DetailLine } from './DetailLine.tsx';
import { useRetryLicenceLookup } from './queries.ts';

const MISMATCH_BADGES: Record<LicenceLookup['status'], BadgeProps> = {
  active: { label: 'Active, different name', tone: 'attention', icon: TriangleAlert },
  organisation: { label: 'An organisation', tone: 'attention', icon: TriangleAlert },
  deactivated: { label: 'Deactivated', tone: 'critical', icon: X },
  not_found: { label: 'Not found', tone: 'critical', icon: X },
};

function getLookupBadge({ lookup, lookupState }: CustomerApproval): BadgeProps {
  if (lookup?.matched) return { label: 'Active, name matches', tone: 'success', icon: Check };
  if (lookup) return MISMATCH_BADGES[lookup.status];
  if (lookupState === 'unavailable') return { label: 'Lookup unavailable', tone: 'attention' };
  return { label: lookupState === 'pending' ? 'Looking up…' : 'Not looked up', tone: 'neutral' };
}

function LookupRetryNotice({ approvalId }: { approvalId: string }): ReactElement {
  const showToast = useShowToast();
  const retry = useRetryLicenceLookup(approvalId, ({ lookup }) => {
    if (lookup === null) showToast('error', 'The register still isn’t answering. Try again later.');
  });
  return (
    <Notice
      tone="neutral"
      icon={CloudAlert}
      message="The register didn’t answer."
      action={{ label: 'Try again', onPress: retry.run, ...getButtonState(retry) }}
    />
  );
}

function LookupNotice({ approval }: { approval: CustomerApproval }): ReactElement | null {
  if (approval.lookupState === 'unavailable') return <LookupRetryNotice approvalId={approval.id} />;
  if (approval.lookupState === 'not_applicable') {
    return (
      <Notice
        tone="neutral"
        message="The US register takes only 10-digit NPI numbers. Check this one with its issuer."
      />
    );
  }
  if (!approval.lookup?.name) return null;
  return (
    <Notice
      tone="neutral"
      message="This may not be the same person. A match shows an active provider record, not a licence or who sent it."
    />
  );
}

interface LicenceDetailsProps {
  approval: CustomerApproval;
  submission: LicenceSubmission;
}

export function LicenceDetails({ approval, submission }: LicenceDetailsProps): ReactElement {
  const { name, number, text } = submission;
  const { lookup } = approval;
  const hasOtherWords = !isSubset(splitWords(`${name} ${number}`), splitWords(text));
  return (
    <>
      <DetailLine label="Name given">{name}</DetailLine>
      <DetailLine label="Number">{number}</DetailLine>
      {hasOtherWords && <DetailLine label="They wrote">{text}</DetailLine>}
      <DetailLine label="US register">
        <Badge {...getLookupBadge(approval)} />
      </DetailLine>
      {lookup && lookup.name !== '' && !lookup.matched && (
        <DetailLine label="Name in register">{lookup.name}</DetailLine>
      )}
      {approval.state === 'pending' && <LookupNotice approval={approval} />}
    </>
  );
}
