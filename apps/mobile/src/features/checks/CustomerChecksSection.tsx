import type { CheckPass } from '@shop/core/api/checks';
import type { ReactElement } from 'react';
import { getButtonState } from '../../connection/useMutation.ts';
import { formatDayAndTime } from '../../format/dates.ts';
import { ConfirmedAction } from '../../forms/ConfirmedAction.tsx';
import { Badge } from '../../ui/Badge.tsx';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { CHECK_TYPE_DEFINITIONS, getCheckTitle } from './checkTypes.ts';
import { useCheckPassListQuery, useRevokeCheckPass } from './queries.ts';

const REVOKE_CONFIRMATION = {
  title: 'Revoke this pass?',
  message:
    'The customer must pass the check again. Orders that are already confirmed don’t change.',
  confirmLabel: 'Revoke pass',
  dismissLabel: 'Keep pass',
};

function RevokePassButton({ passId }: { passId: string }): ReactElement {
  const revocation = useRevokeCheckPass(passId);
  return (
    <ConfirmedAction confirmation={REVOKE_CONFIRMATION} isDestructive onConfirm={revocation.run}>
      {(openSheet) => (
        <TextButton
          label="Revoke"
          variant="secondaryStrong"
          color="critical"
          onPress={openSheet}
          {...getButtonState(revocation)}
        />
      )}
    </ConfirmedAction>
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
          <RevokePassButton passId={pass.id} />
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
