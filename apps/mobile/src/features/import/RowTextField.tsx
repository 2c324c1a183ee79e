import type { RowIssue } from '@shop/core/import/ImportRow';
import type { ReviewedRow } from '@shop/core/import/reviewRows';
import { upperFirst } from 'es-toolkit/string';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../../ui/TextField.tsx';
import type { RowForm } from './useRowForm.ts';

interface RowTextFieldProps extends Omit<TextFieldProps, 'value'> {
  row: ReviewedRow;
  control: RowForm['form']['control'];
  name: Exclude<RowIssue['field'], 'isHidden'>;
}

function describeIssue(issues: RowIssue[], name: RowIssue['field']): string | undefined {
  const issue = issues.find(({ field }) => field === name);
  return issue && `${upperFirst(issue.message)}.`;
}

/** Shows the import's error or warning about its cell until the owner edits or matches the row. */
export function RowTextField({ row, control, name, ...props }: RowTextFieldProps): ReactElement {
  const { field, fieldState, formState } = useController({ control, name });
  const isEdited = fieldState.isDirty || formState.dirtyFields.productId === true;
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message ?? (isEdited ? undefined : describeIssue(row.errors, name))}
      hint={isEdited ? undefined : describeIssue(row.draft.warnings, name)}
    />
  );
}
