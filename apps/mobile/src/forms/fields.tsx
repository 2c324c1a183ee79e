import { useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { CardBlock } from '../ui/Card.tsx';
import type { Choice } from '../ui/FilterChips.tsx';
import { ListRow } from '../ui/ListRow.tsx';
import { SelectSheet } from '../ui/SelectSheet.tsx';
import { SwitchRow, type SwitchRowProps } from '../ui/SwitchRow.tsx';
import { FieldError, TextField, type TextFieldProps } from '../ui/TextField.tsx';

interface FieldBinding<Values extends FieldValues, Fields, Value> {
  control: Control<Values, unknown, Fields>;
  name: FieldPathByValue<Values, Value>;
}

export function RowError({ message }: { message: string | undefined }): ReactElement | null {
  return message === undefined ? null : (
    <CardBlock>
      <FieldError message={message} />
    </CardBlock>
  );
}

export function FormTextField<Values extends FieldValues, Fields>({
  control,
  name,
  ...props
}: FieldBinding<Values, Fields, string> & Omit<TextFieldProps, 'value'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormSwitchRow<Values extends FieldValues, Fields>({
  control,
  name,
  ...props
}: FieldBinding<Values, Fields, boolean> &
  Omit<SwitchRowProps, 'value' | 'onChange'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <>
      <SwitchRow {...props} value={field.value} onChange={field.onChange} />
      <RowError message={fieldState.error?.message} />
    </>
  );
}

interface SelectRowProps {
  title: string;
  choices: readonly Choice<string>[];
}

export function FormSelectRow<Values extends FieldValues, Fields>({
  control,
  name,
  title,
  choices,
}: FieldBinding<Values, Fields, string> & SelectRowProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const value: string = field.value;
  const label = choices.find((choice) => choice.value === value)?.label ?? value;
  return (
    <>
      <ListRow title={title} value={label} hasChevron onPress={() => setIsOpen(true)} />
      <RowError message={fieldState.error?.message} />
      {isOpen && (
        <SelectSheet
          title={title}
          choices={choices}
          value={value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
