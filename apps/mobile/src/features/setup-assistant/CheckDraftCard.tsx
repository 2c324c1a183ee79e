import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Badge } from '../../ui/Badge.tsx';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { Card, CardBlock } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { CheckScopeRow } from '../checks/CheckScopeRow.tsx';
import { CHECK_TYPE_DEFINITIONS, getCheckTitle } from '../checks/checkTypes.ts';
import { CheckWordingFields } from '../checks/CheckWordingFields.tsx';
import { checkFormSchema } from '../checks/useCheckForm.ts';
import type { CheckDraft, DraftDecision } from './useCheckDrafts.ts';

interface CheckDraftCardProps {
  draft: CheckDraft;
  onDecide: (decision: DraftDecision) => void;
}

/** A draft can be corrected before it is accepted, under the same rules as in the check editor. */
export function CheckDraftCard({ draft, onDecide }: CheckDraftCardProps): ReactElement {
  const { values, decision } = draft;
  const { control, getValues, handleSubmit } = useForm({
    resolver: zodResolver(checkFormSchema),
    defaultValues: values,
  });
  const acceptDraft = handleSubmit((fields) => onDecide({ kind: 'accepted', fields }));
  const { icon } = CHECK_TYPE_DEFINITIONS[values.type];
  const title = getCheckTitle(values.type);

  if (decision.kind !== 'undecided') {
    const isAccepted = decision.kind === 'accepted';
    return (
      <Card>
        <ListRow
          leading={<IconTile icon={icon} tone={isAccepted ? 'success' : 'neutral'} />}
          title={title}
          subtitle={`“${getValues('message')}”\n${isAccepted ? 'Accepted, not saved yet' : 'Rejected'}`}
          trailing={
            <TextButton
              label="Undo"
              variant="secondaryStrong"
              onPress={() => onDecide({ kind: 'undecided' })}
            />
          }
        />
      </Card>
    );
  }
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={icon} tone="review" />}
        title={title}
        trailing={<Badge label="Draft" tone="review" />}
      />
      <CheckWordingFields control={control} />
      <CheckScopeRow control={control} />
      <CardBlock>
        <ButtonRow>
          <Button
            label="Reject"
            variant="secondary"
            onPress={() => onDecide({ kind: 'rejected' })}
          />
          <Button label="Accept" onPress={() => void acceptDraft()} />
        </ButtonRow>
      </CardBlock>
    </Card>
  );
}
