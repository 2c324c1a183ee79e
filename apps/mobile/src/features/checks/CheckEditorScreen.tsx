import type { Check, CheckType } from '@shop/core/api/checks';
import type { ShopProfile } from '@shop/core/api/profile';
import type { ReactElement } from 'react';
import { combineQueries } from '../../connection/combineQueries.ts';
import { DeleteButton } from '../../forms/DeleteButton.tsx';
import { FormSwitchRow } from '../../forms/fields.tsx';
import { FormLoader } from '../../forms/FormLoader.tsx';
import { FormScreen } from '../../forms/FormScreen.tsx';
import { useEditedRecord } from '../../forms/useEditedRecord.ts';
import { useRecordId } from '../../forms/useRecordId.ts';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import { Card } from '../../ui/Card.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { useProfileQuery } from '../profile/queries.ts';
import { CheckPreview } from './CheckPreview.tsx';
import { CheckScopeRow } from './CheckScopeRow.tsx';
import { CheckTemplatePicker } from './CheckTemplatePicker.tsx';
import { CheckTypePicker } from './CheckTypePicker.tsx';
import { getDefaultCheckMessage, listCheckTemplates } from './checkTypes.ts';
import { CheckWordingFields } from './CheckWordingFields.tsx';
import { useCheckListQuery, useDeleteCheck } from './queries.ts';
import { useCheckForm } from './useCheckForm.ts';

const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface CheckFormProps {
  title: string;
  check: Check | null;
  profile: ShopProfile;
}

function CheckForm({ title, check, profile }: CheckFormProps): ReactElement {
  const checkId = useRecordId(check);
  const controller = useCheckForm(checkId, check, profile.language);
  const deletion = useDeleteCheck(checkId, controller.finishEditing);
  const { control, formState, setValue, watch } = controller.form;
  const type = watch('type');
  const message = watch('message').trim();
  const templates = listCheckTemplates(type, profile.language);
  const { dirtyFields } = formState;
  const isReworded = dirtyFields.type || dirtyFields.message || dirtyFields.providerUrl;

  /** Also replaces `message` with a template of `nextType`, unless the owner wrote it. */
  function handleTypeChange(nextType: CheckType): void {
    const isTemplate = message === '' || templates.some((template) => template.message === message);
    setValue('type', nextType, EDIT_OPTIONS);
    if (isTemplate && nextType !== type) {
      setValue('message', getDefaultCheckMessage(nextType, profile.language), EDIT_OPTIONS);
    }
  }

  return (
    <FormScreen title={title} controller={controller}>
      <CheckTypePicker value={type} onChange={handleTypeChange} />
      <Card>
        <CheckWordingFields control={control}>
          <CheckTemplatePicker
            templates={templates}
            value={message}
            onChange={(nextMessage) => setValue('message', nextMessage, EDIT_OPTIONS)}
          />
        </CheckWordingFields>
        <CheckScopeRow control={control} />
        <FormSwitchRow control={control} name="enabled" title="Check is on" />
      </Card>
      {check && isReworded && (
        <Notice
          tone="attention"
          message="With new wording, customers who have passed or are waiting for you are asked again."
        />
      )}
      <CheckPreview control={control} profile={profile} />
      {check && (
        <DeleteButton
          recordType="check"
          recordName="this check"
          consequence="Orders that are waiting for it go ahead without it."
          deletion={deletion}
        />
      )}
    </FormScreen>
  );
}

export function CheckEditorScreen({ route }: DetailScreenProps<'CheckEditor'>): ReactElement {
  const { checkId } = route.params;
  const title = checkId ? 'Edit check' : 'New check';
  const query = combineQueries(useEditedRecord(useCheckListQuery(), checkId), useProfileQuery());
  return (
    <FormLoader title={title} query={query}>
      {([check, profile]) => <CheckForm title={title} check={check} profile={profile} />}
    </FormLoader>
  );
}
