import type { CheckPass } from '@shop/core/api/checks';
import { useState, type ReactElement } from 'react';
import { getButtonState } from '../../connection/useMutation.ts';
import { formatDayAndTime } from '../../format/dates.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Card } from '../../ui/Card.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { CHECK_TYPE_DEFINITIONS, getCheckTitle } from './checkTypes.ts';
import { useCheckPassListQuery, useRevokeCheckPass } from './queries.ts';

function RevokeButton({ passId }: { passId: string }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const handleClose = (): void => setIsConfirming(false);
  const revocation = useRevokeCheckPass(passId, handleClose);
  return (
    <>
      <TextButton
        label="Revoke"
        variant="secondaryStrong"
        color="critical"
        isDisabled={revocation.isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Revoke this pass?"
          message="The customer must pass the check again. Orders that are already confirmed don’t change."
          confirmButton={{
            label: 'Revoke pass',
            variant: 'destructive',
            onPress: revocation.run,
            ...getButtonState(revocation),
          }}
          dismissLabel="Keep pass"
          onClose={handleClose}
        />
      )}
    </>
  );
}

function CheckPassRow({ pass }: { pass: CheckPass }): ReactElement {
  const isValid = pass.state === 'valid';
  const lines = [
    `“${pass.checkMessage}”`,
    formatDayAndTime(pass.answeredAt),
    isValid && pass.isWithheld && 'On hold until you confirm this person.',
  ];
  return (
    <ListRow
      leading={
        <IconTile
          icon={CHECK_TYPE_DEFINITIONS[pass.checkType].icon}
          tone={isValid ? 'review' : 'neutral'}
        />
      }
      title={getCheckTitle(pass.checkType)}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={
        isValid ? (
          <RevokeButton passId={pass.id} />
        ) : (
          <Badge label={pass.state === 'revoked' ? 'Revoked' : 'Outdated'} tone="neutral" />
        )
      }
    />
  );
}

/** What a customer has passed, with the wording and the time. It is absent until they pass one. */
export function CustomerChecksSection({ customerId }: { customerId: string }): ReactElement | null {
  const passes = useCheckPassListQuery(customerId).data?.items ?? [];
  if (passes.length === 0) return null;
  return (
    <Section title="Passed checks">
      <Card>
        {passes.map((pass) => (
          <CheckPassRow key={pass.id} pass={pass} />
        ))}
      </Card>
    </Section>
  );
}
