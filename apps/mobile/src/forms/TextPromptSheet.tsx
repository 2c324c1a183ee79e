import { useState, type ReactElement } from 'react';
import type { z } from 'zod';
import { getButtonState, type Mutation } from '../connection/useMutation.ts';
import type { ButtonProps } from '../ui/Button.tsx';
import { ConfirmSheet } from '../ui/ConfirmSheet.tsx';
import { TextField, type TextFieldProps } from '../ui/TextField.tsx';

interface TextPromptSheetProps {
  title: string;
  message?: string;
  field: Omit<TextFieldProps, 'value'>;
  initialText?: string;
  /** The API's schema for the text, whose messages are shown beside the field. */
  schema: z.ZodType<string | undefined>;
  mutation: Mutation<string>;
  confirmButton: Pick<ButtonProps, 'label' | 'variant'>;
  dismissLabel: string;
  onClose: () => void;
}

/** Confirms an action that takes one text. */
export function TextPromptSheet({
  field,
  initialText = '',
  schema,
  mutation,
  confirmButton,
  ...sheetProps
}: TextPromptSheetProps): ReactElement {
  const [text, setText] = useState(initialText);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const errorMessage = schema.safeParse(text).error?.issues[0]?.message;

  function handleSubmit(): void {
    setWasSubmitted(true);
    if (errorMessage === undefined && !mutation.isDisabled) mutation.run(text);
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      confirmButton={{ ...confirmButton, onPress: handleSubmit, ...getButtonState(mutation) }}
    >
      <TextField
        {...field}
        value={text}
        onChangeText={setText}
        onSubmitEditing={field.multiline ? undefined : handleSubmit}
        error={wasSubmitted ? errorMessage : undefined}
      />
    </ConfirmSheet>
  );
}
